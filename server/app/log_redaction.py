"""Removes exception messages from log records, because they can quote health data.

PostgreSQL quotes values in its message, DETAIL and CONTEXT lines, and Pydantic in input_value.
"""

import logging
import traceback
from typing import Any

import psycopg


def describe_exception(error: BaseException) -> str:
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.OperationalError) and error.sqlstate is None:
        # A connection failure comes from libpq, which names only the server and the role.
        return f"{description}: {error}"
    if isinstance(error, psycopg.Error):
        return (
            f"{description}: sqlstate={error.sqlstate} table={error.diag.table_name} "
            f"constraint={error.diag.constraint_name}"
        )
    if isinstance(error, OSError):
        return f"{description}: errno={error.errno}"
    return description


def format_redacted_traceback(error: BaseException) -> str:
    """Format the stack frames and types of `error` and its causes, innermost cause first."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\n".join(
        "Traceback (most recent call last):\n"
        + "".join(traceback.format_tb(item.__traceback__))
        + describe_exception(item)
        for item in reversed(chain)
    )


def create_redacted_record(*arguments: Any, **keyword_arguments: Any) -> logging.LogRecord:
    record = logging.LogRecord(*arguments, **keyword_arguments)
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_info = None
        record.exc_text = format_redacted_traceback(error)
    return record


def install_log_redaction() -> None:
    """Redact every logger of the process, including those of uvicorn and APScheduler."""
    logging.setLogRecordFactory(create_redacted_record)
