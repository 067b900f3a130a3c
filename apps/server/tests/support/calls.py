from contextlib import asynccontextmanager

from tests.support.sockets import connect_socket


async def start_call(actor, channel_id, mode="video"):
    return await actor.create(f"/channels/{channel_id}/calls", mode=mode)


async def start_event_call(actor, event):
    return await actor.create(f"/events/{event['id']}/calls", mode="video")


async def read_call(actor, call):
    return await actor.read(f"/calls/{call['id']}")


async def receive_data(socket, frame_type):
    """Skip frames until one of `frame_type` arrives."""
    while (frame := await socket.receive_frame())["type"] != frame_type:
        continue
    return frame["data"]


async def send_and_wait(socket, frame_type, **data):
    """Return once the server has handled the frame. Earlier incoming frames are discarded."""
    socket.send_frame(type=frame_type, **({"data": data} if data else {}))
    socket.send_frame(type="ping")
    await receive_data(socket, "pong")


@asynccontextmanager
async def join_call(app, actor, call, **state):
    """Yield a socket that has received `call.joined`, with its `participant_id`."""
    async with connect_socket(app, actor) as socket:
        socket.send_frame(type="call.join", data={"callId": call["id"], **state})
        socket.participant_id = (await receive_data(socket, "call.joined"))["participantId"]
        yield socket


async def get_join_error(app, actor, call):
    async with connect_socket(app, actor) as socket:
        socket.send_frame(type="call.join", data={"callId": call["id"]})
        return (await receive_data(socket, "call.error"))["code"]
