from fastapi import APIRouter, Request, Response

from liaise.access.authentication import CurrentIdentity, DetachedIdentity
from liaise.accounts.schemas import AccountResponse
from liaise.avatars import service
from liaise.core.database import RequestSession
from liaise.core.schemas import PathUserId
from liaise.files.downloads import CONTENT_OPENAPI, create_thumbnail_response
from liaise.files.multipart import MULTIPART_OPENAPI, read_image_field
from liaise.files.storage import AppStorage

router = APIRouter(tags=["avatars"])


@router.put("/account/avatar", openapi_extra=MULTIPART_OPENAPI)
async def upload_avatar(
    request: Request, storage: AppStorage, identity: DetachedIdentity
) -> AccountResponse:
    """Take an image of at most 10 MB, and crop it to a square."""
    return await service.upload_avatar(storage, identity, await read_image_field(request))


@router.delete("/account/avatar", status_code=204)
async def delete_avatar(session: RequestSession, identity: CurrentIdentity) -> None:
    await service.replace_avatar(session, identity.user_id, None)


@router.get("/users/{userId}/avatar", response_class=Response, responses=CONTENT_OPENAPI)
async def download_avatar(
    user_id: PathUserId, session: RequestSession, storage: AppStorage, identity: CurrentIdentity
) -> Response:
    """The target of `avatarUrl`, whose `version` parameter only varies the cache key."""
    storage_key = await service.get_avatar_key(session, identity.user_id, user_id)
    return create_thumbnail_response(storage.get_path(storage_key))
