"""The WebSocket that tells an app when to sync."""

import asyncio
import json
from contextlib import suppress
from typing import Any
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from starlette.websockets import WebSocketState

from haulslip.auth import sessions
from haulslip.config import Settings
from haulslip.database import Pool
from haulslip.dependencies import PoolDependency, SettingsDependency
from haulslip.error_handlers import convert_exception
from haulslip.errors import InvalidTokenError
from haulslip.live.hub import READY_TOPIC, EventHub, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 15
MAX_FRAME_LENGTH = 4096
UNAUTHORIZED_CLOSE_CODE = 4401
REAUTHORIZED_TOPICS = {READY_TOPIC, "profile", "session"}

router = APIRouter()


async def _receive_frame(websocket: WebSocket) -> dict[str, Any]:
    """Return the next frame's JSON object, or an empty one for any other content."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        frame = json.loads((message.get("text") or "")[:MAX_FRAME_LENGTH])
    except (ValueError, RecursionError):
        return {}
    return frame if isinstance(frame, dict) else {}


async def _receive_heartbeats(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        if (await _receive_frame(websocket)).get("type") == "ping":
            subscription.add_topic("pong")


async def _send_topics(
    websocket: WebSocket, subscription: Subscription, pool: Pool, session_id: UUID
) -> None:
    while True:
        topics = await subscription.wait_for_topics()
        if REAUTHORIZED_TOPICS.intersection(topics):
            await sessions.authorize_session(pool, session_id)
        for topic in topics:
            if topic != "session":
                await websocket.send_json({"type": topic})


async def _serve_socket(websocket: WebSocket, pool: Pool, settings: Settings) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = (await _receive_frame(websocket)).get("token")
    if not isinstance(token, str):
        raise InvalidTokenError
    session = await sessions.authenticate_token(pool, settings, token)
    event_hub: EventHub = websocket.app.state.event_hub
    with event_hub.subscribe(session.driver_id, session.company_id) as subscription:
        # "ready" authorizes again, which covers a revocation just before the subscription.
        subscription.add_topic(READY_TOPIC)
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_receive_heartbeats(websocket, subscription))
                tasks.create_task(_send_topics(websocket, subscription, pool, session.id))
        except ExceptionGroup as group:
            raise group.exceptions[0] from None


@router.websocket("/ws")
async def stream_events(
    websocket: WebSocket, pool: PoolDependency, settings: SettingsDependency
) -> None:
    await websocket.accept()
    try:
        await _serve_socket(websocket, pool, settings)
    except WebSocketDisconnect:
        return
    except Exception as error:
        api_error = convert_exception(error)
        # The app signs out on 4401, so a timeout or an outage must use another code.
        is_unauthorized = api_error.status_code == 401
        close_code = UNAUTHORIZED_CLOSE_CODE if is_unauthorized else status.WS_1013_TRY_AGAIN_LATER
        if websocket.client_state == WebSocketState.CONNECTED:
            with suppress(WebSocketDisconnect):
                await websocket.close(close_code, api_error.code)
