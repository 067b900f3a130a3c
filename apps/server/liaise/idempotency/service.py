"""Makes creates and updates safe to repeat."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request, Response
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import CurrentIdentity
from liaise.access.principal import AddressableModel, Principal, get_principal
from liaise.core.database import RequestSession
from liaise.core.errors import ConflictError, GoneError, NotFoundError
from liaise.idempotency.models import IdempotencyRecord

ResponseT = TypeVar("ResponseT")

INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.id)


async def insert_idempotency_record(
    session: AsyncSession, request: Request, user_id: UUID, record_id: UUID
) -> bool:
    """Return False if `user_id` has already sent this request with `record_id`.

    A concurrent duplicate waits on the primary key until the first transaction ends.
    """
    operation = f"{request.method} {request.scope['path']}"
    connection = await session.connection()
    values = {"id": record_id, "user_id": user_id, "operation": operation}
    if await connection.scalar(INSERT_RECORD, values):
        return True
    record = await session.get_one(IdempotencyRecord, record_id)
    if (record.user_id, record.operation) != (user_id, operation):
        raise ConflictError("id_conflict", f"id={record_id} is already in use.")
    return False


@dataclass
class CreateRequest:
    session: AsyncSession
    request: Request
    response: Response
    user_id: UUID

    async def replay(
        self,
        model: AddressableModel,
        row_id: UUID,
        read_row: Callable[[AsyncSession, Principal, UUID], Awaitable[ResponseT]],
    ) -> ResponseT | None:
        """Return the row if the caller has already created it, or None for a first request.

        Call it before authorizing: a replay answers 410, not 404, once the parent is gone.
        """
        if await insert_idempotency_record(self.session, self.request, self.user_id, row_id):
            return None
        self.response.status_code = 200
        try:
            principal = await get_principal(self.session, self.user_id, model, row_id)
            return await read_row(self.session, principal, row_id)
        except NotFoundError:
            message = f"{model.__name__} with id={row_id} was created and is no longer readable."
            raise GoneError("gone", message) from None

    async def get_principal(self, parent_model: AddressableModel, parent_id: UUID) -> Principal:
        return await get_principal(self.session, self.user_id, parent_model, parent_id)


async def get_create_request(
    session: RequestSession, request: Request, response: Response, identity: CurrentIdentity
) -> CreateRequest:
    return CreateRequest(session, request, response, identity.user_id)


async def record_update(
    session: RequestSession,
    request: Request,
    identity: CurrentIdentity,
    key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> bool:
    return key is None or await insert_idempotency_record(session, request, identity.user_id, key)


IdempotentCreate = Annotated[CreateRequest, Depends(get_create_request)]
# False when an update with the same Idempotency-Key has already been applied.
IsNewUpdate = Annotated[bool, Depends(record_update)]
