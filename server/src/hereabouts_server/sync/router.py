"""The three sync routes."""

import asyncio
from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Query, Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from hereabouts_server.database import run_read
from hereabouts_server.errors import NO_STORE, describe_errors
from hereabouts_server.sync.auth import TokenHash
from hereabouts_server.sync.notifier import MAX_STREAMS_PER_LIST, TooManyStreamsError
from hereabouts_server.sync.pull import read_page
from hereabouts_server.sync.push import MAX_LIST_RECORDS, PushOutcome, merge_records
from hereabouts_server.sync.schemas import PullResponse, PushRequest

PING_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30

# An event without data is not dispatched by event-source clients.
PING_EVENT = ServerSentEvent(event="ping", data="{}")
CHANGED_EVENT = ServerSentEvent(event="changed", data="{}")

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401, 429))


@router.post("/push", status_code=204, responses=describe_errors(400, 409, 413, 503))
async def push_records(request: Request, token_hash: TokenHash, body: PushRequest) -> None:
    """Merge records into the list: atomic, repeatable, and durable before the reply.

    A record that loses the merge is ignored.
    """
    if not body.records:
        return
    state = request.app.state
    may_create_list = partial(state.new_list_limiter.count_request, request)
    outcome = await state.write_queue.run(
        lambda connection: merge_records(connection, token_hash, body.records, may_create_list)
    )
    match outcome:
        case PushOutcome.CHANGED:
            state.notifier.publish(token_hash)
        case PushOutcome.LIST_FULL:
            raise HTTPException(409, f"A list holds at most {MAX_LIST_RECORDS} records.")
        case PushOutcome.NEW_LIST_REFUSED:
            raise state.new_list_limiter.build_error()


@router.get("/pull", response_model=PullResponse, responses=describe_errors(503))
async def pull_records(
    request: Request,
    token_hash: TokenHash,
    since: Annotated[
        str, Query(description="The previous pull's cursor. Omit it to read from the start.")
    ] = "",
) -> Response:
    """Return up to 500 records that changed after the cursor, tombstones included."""
    engine = request.app.state.engine
    page = await run_read(engine, lambda: read_page(engine, token_hash, since))
    return Response(page, media_type="application/json", headers=NO_STORE)


async def subscribe_to_list(
    request: Request, token_hash: TokenHash
) -> AsyncIterator[asyncio.Event]:
    """Hold one of the list's stream slots until the response ends."""
    try:
        with request.app.state.notifier.subscribe(token_hash) as change_flag:
            yield change_flag
    except TooManyStreamsError:
        raise HTTPException(
            429,
            f"A list has at most {MAX_STREAMS_PER_LIST} open streams.",
            headers={"Retry-After": str(PING_INTERVAL_SECONDS)},
        ) from None


async def wait_for_change(change_flag: asyncio.Event, deadline: float) -> bool:
    """Return whether the list changed before `deadline`, a time of the event loop's clock."""
    try:
        async with asyncio.timeout_at(deadline):
            await change_flag.wait()
    except TimeoutError:
        return False
    change_flag.clear()
    return True


async def generate_events(change_flag: asyncio.Event) -> AsyncIterator[ServerSentEvent]:
    while True:
        yield PING_EVENT
        next_ping_time = asyncio.get_running_loop().time() + PING_INTERVAL_SECONDS
        while await wait_for_change(change_flag, next_ping_time):
            yield CHANGED_EVENT


@router.get(
    "/stream",
    response_class=Response,
    responses={200: {"content": {"text/event-stream": {"schema": {"type": "string"}}}}},
)
async def stream_changes(
    change_flag: Annotated[asyncio.Event, Depends(subscribe_to_list)],
) -> EventSourceResponse:
    """Send a `changed` event after each commit, and a `ping` on connecting and every 15 s."""
    return EventSourceResponse(
        generate_events(change_flag),
        # no-transform asks a proxy not to compress, and so not to buffer, the stream.
        headers={"Cache-Control": "no-store, no-transform"},
        # The library's heartbeat is an extra task, which adds an eighth to a stream's memory.
        ping=0,
        send_timeout=SEND_TIMEOUT_SECONDS,
    )
