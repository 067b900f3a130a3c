from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from liaise.custom_groups.schemas import CustomGroupCreate
from liaise.custom_groups.service import create_custom_group
from liaise.projects.models import ProjectType
from liaise.projects.roster import add_project_member
from liaise.projects.schemas import ProjectCreate, ProjectResponse, ProjectUpdate
from liaise.projects.service import create_project, update_project

Projects = dict[str, ProjectResponse]

GROUP_NAMES = ["This quarter", "Operations"]
# key: (name, partner, keywords, custom group, members besides the owner)
PROJECTS: dict[str, tuple[str, str | None, list[str], str | None, list[str]]] = {
    "launch": (
        "Spring retail launch",
        "northwind",
        ["retail", "q3"],
        "This quarter",
        ["ada", "jon"],
    ),
    "catalogue": ("Co-branded catalogue", "northwind", ["marketing"], "This quarter", ["tariq"]),
    "warehouse": (
        "Warehouse integration",
        "fabrikam",
        ["logistics", "api"],
        "Operations",
        ["ada", "rosa"],
    ),
    "handbook": ("Partner handbook", None, ["onboarding"], None, ["tariq"]),
    "holiday": ("Holiday pop-up stores", "northwind", ["retail"], None, ["ada"]),
}
DESCRIPTIONS = {
    "launch": "Bring the spring range to Northwind's 42 stores, with the flagship first.",
    "warehouse": "Connect our order system to Fabrikam's warehouse, for same-day dispatch.",
}


async def seed_projects(
    session: AsyncSession, people: People, partner_ids: dict[str, UUID]
) -> Projects:
    owner = people["mara"]
    group_ids: dict[str | None, UUID] = {
        name: (await create_custom_group(session, owner, CustomGroupCreate(name=name))).id
        for name in GROUP_NAMES
    }
    projects: Projects = {}
    for key, (name, partner_key, keywords, group_name, member_keys) in PROJECTS.items():
        body = ProjectCreate(
            name=name,
            description=DESCRIPTIONS.get(key, ""),
            type=ProjectType.EXTERNAL if partner_key else ProjectType.INTERNAL,
            partner_ids=[partner_ids[partner_key]] if partner_key else [],
            keywords=keywords,
            custom_group_id=group_ids.get(group_name),
        )
        projects[key] = await create_project(session, owner, body)
        for member_key in member_keys:
            await add_project_member(session, owner, body.id, people[member_key].user_id)
    await update_project(session, owner, projects["holiday"].id, ProjectUpdate(archived=True))
    return projects
