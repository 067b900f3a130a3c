"""The source of a notification, with its text, as far as the recipient may read it now.

Each module selects at most one row, correlated to a Notification and its recipient's Membership,
through `select_source_content`.
"""

from sqlalchemy import union_all

from liaise.notifications.sources.comments import select_comment_content
from liaise.notifications.sources.events import select_event_content
from liaise.notifications.sources.messages import select_message_content
from liaise.notifications.sources.tasks import select_task_content

READABLE_SOURCE = union_all(
    select_comment_content(),
    select_event_content(),
    select_message_content(),
    select_task_content(),
).lateral("source")
