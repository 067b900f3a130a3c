"""The current time, and calendar arithmetic in the device's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the UTC instant at which `day` begins in `time_zone`."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)
