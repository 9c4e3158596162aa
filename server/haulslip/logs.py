"""Logs as JSON lines on stderr."""

import json
import logging
from contextvars import ContextVar
from datetime import UTC, datetime

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "requestId": current_request_id.get(),
            "message": record.getMessage(),
            **getattr(record, "details", {}),
        }
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logger = logging.getLogger("haulslip")
    logger.handlers = [handler]
    logger.setLevel(level)
    # The request log replaces uvicorn's, which has query strings and no request id.
    logging.getLogger("uvicorn.access").handlers.clear()
    # APScheduler warns on every tick during which the previous run continues, which is normal.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
