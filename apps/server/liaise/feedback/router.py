from fastapi import APIRouter, Request, Response

from liaise.access.authentication import CurrentIdentity
from liaise.core.database import RequestSession
from liaise.feedback.models import Feedback
from liaise.feedback.schemas import FeedbackCreate, FeedbackResponse
from liaise.idempotency.service import insert_idempotency_record

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=201)
async def create_feedback(
    body: FeedbackCreate,
    request: Request,
    response: Response,
    session: RequestSession,
    identity: CurrentIdentity,
) -> FeedbackResponse:
    if await insert_idempotency_record(session, request, identity.user_id, body.id):
        session.add(Feedback(id=body.id, user_id=identity.user_id, body=body.body))
        await session.flush()
    else:
        response.status_code = 200
    return FeedbackResponse.from_row(await session.get_one(Feedback, body.id))
