from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.core.clock import get_current_time
from liaise.core.models import Visibility
from liaise.tasks.models import TaskPriority, TaskStatus
from liaise.tasks.schemas import TaskCreate
from liaise.tasks.service import create_task

TODO, IN_PROGRESS = TaskStatus.TODO, TaskStatus.IN_PROGRESS

# (project, title, assignee, status, days until due)
OPEN_TASKS = [
    ("launch", "Approve shelf layout", "mara", TODO, -1),
    ("launch", "Send price list", "jon", TODO, 1),
    ("launch", "Agree margin floor", "mara", TODO, 4),
    ("launch", "Book photographer", "ada", TODO, None),
    ("launch", "Print window posters", "ada", IN_PROGRESS, 7),
    ("launch", "Train store staff", "jon", IN_PROGRESS, 9),
    ("launch", "Confirm delivery slots", "mara", IN_PROGRESS, -3),
    ("catalogue", "Choose cover products", "mara", TODO, 0),
    ("catalogue", "Write product copy", "tariq", IN_PROGRESS, 6),
    ("catalogue", "Get print quotes", "mara", TODO, 12),
    ("catalogue", "Proofread final pages", "tariq", TODO, 20),
    ("warehouse", "Test returns flow", "rosa", IN_PROGRESS, 3),
    ("warehouse", "Sign off go-live checklist", "mara", TODO, 10),
    ("handbook", "Draft escalation guide", "tariq", IN_PROGRESS, 5),
    ("handbook", "Review partner tiers", "mara", TODO, None),
]
# (project, title, assignee, days since completion)
DONE_TASKS = [
    ("launch", "Sign launch agreement", "mara", 0),
    ("warehouse", "Approve label format", "mara", 0),
    ("launch", "Pick flagship store", "mara", 0),
    ("warehouse", "Review stock feed", "mara", 0),
    ("launch", "Share floor plans", "jon", 3),
    ("launch", "Set launch budget", "mara", 5),
    ("handbook", "Outline chapters", "mara", 6),
    ("warehouse", "Agree cut-off times", "mara", 7),
    ("warehouse", "Issue API credentials", "rosa", 9),
    ("launch", "Select spring range", "mara", 13),
    ("catalogue", "Agree page count", "mara", 14),
    ("launch", "Order display stands", "ada", 16),
    ("warehouse", "Map product codes", "mara", 20),
    ("launch", "Brief the sales team", "mara", 21),
    ("warehouse", "Visit the warehouse", "mara", 21),
    ("launch", "Forecast first orders", "mara", 28),
    ("handbook", "Collect partner feedback", "mara", 34),
    ("warehouse", "Compare carriers", "mara", 35),
    ("launch", "Hold kick-off meeting", "mara", 49),
]
HIGH_PRIORITY_TITLES = {"Approve shelf layout", "Sign off go-live checklist"}
STAFF_ONLY_TITLES = {"Agree margin floor", "Set launch budget"}


async def seed_tasks(session: AsyncSession, people: People, projects: Projects) -> None:
    now = get_current_time()
    today = now.astimezone().date()

    async def add_task(project_key: str, assignee_key: str, body: TaskCreate) -> None:
        body.assignee_id = people[assignee_key].user_id
        if body.title in HIGH_PRIORITY_TITLES:
            body.priority = TaskPriority.HIGH
        if body.title in STAFF_ONLY_TITLES:
            body.visibility = Visibility.STAFF_ONLY
        await create_task(session, people["mara"], projects[project_key].id, body)

    for project_key, title, assignee_key, status, days in OPEN_TASKS:
        due_date = None if days is None else today + timedelta(days=days)
        body = TaskCreate(title=title, status=status, due_date=due_date)
        await add_task(project_key, assignee_key, body)
    for project_key, title, assignee_key, days in DONE_TASKS:
        completed_at = now - timedelta(days=days)
        body = TaskCreate(title=title, status=TaskStatus.DONE, completed_at=completed_at)
        await add_task(project_key, assignee_key, body)
