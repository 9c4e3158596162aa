"""ASGI middleware: the request log and the body size limit."""

import logging
import random
import re
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from haulslip.error_handlers import build_error_response, convert_exception
from haulslip.logs import current_request_id

MAX_JSON_BYTES = 64 * 1024
BODY_LIMIT_SCOPE_KEY = "haulslip.max_body_bytes"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)
PROBE_PATHS = {"/health", "/ready"}

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Log one line a request, without its query, headers or body, and answer any exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = Headers(scope=scope).get("x-request-id", "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            # uuid4 would make a system call, and then wait for the GIL.
            request_id = random.randbytes(16).hex()
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-ID", request_id)
                # A phone's HTTP cache would keep one driver's data after sign-out.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            response = build_error_response(convert_exception(error))
            if status_code is not None:
                # The server then aborts the connection, so a partial body never looks complete.
                raise
            await response(scope, receive, send_with_headers)
        finally:
            details = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status_code,
                "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
            }
            level = logging.DEBUG if scope["path"] in PROBE_PATHS else logging.INFO
            logger.log(level, "request", extra={"details": details})
            current_request_id.reset(context_token)


class BodyLimitMiddleware:
    """Stop reading a body at MAX_JSON_BYTES, or at the route's BODY_LIMIT_SCOPE_KEY value.

    Starlette's RequestBodyLimitMiddleware answers in plain text, without an error code.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            max_bytes = scope.get(BODY_LIMIT_SCOPE_KEY, MAX_JSON_BYTES)
            if byte_count > max_bytes:
                # FastAPI replaces any other exception from a body read with a 400.
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
