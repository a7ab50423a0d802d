"""Runs the production application in a uvicorn process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import IO
from uuid import UUID, uuid4

import httpx
from pydantic import SecretStr
from sqlmodel import Session

from app.auth.models import User
from app.auth.service import create_sign_in
from app.database import open_transaction
from app.settings import SERVER_DIRECTORY, Settings

REQUEST_TIMEOUT_SECONDS = 60
SHUTDOWN_TIMEOUT_SECONDS = 5
# Shared, because each new context reads the certificate store.
SSL_CONTEXT = httpx.create_ssl_context()


@dataclass(frozen=True)
class Account:
    user_id: UUID
    token: str


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    base_url: str

    def create_client(self, account: Account) -> httpx.Client:
        return httpx.Client(
            base_url=self.base_url,
            headers={"Authorization": f"Bearer {account.token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            # Below uvicorn's 5 seconds, so the client never reuses a connection as it closes.
            limits=httpx.Limits(keepalive_expiry=2),
            trust_env=False,
            verify=SSL_CONTEXT,
        )


def create_account(session: Session, settings: Settings) -> Account:
    """Insert a signed-in user without a password, which avoids the cost of hashing one."""
    user = User(
        insurance_number_hash=uuid4().bytes,
        date_of_birth=date(1958, 3, 14),
        email=f"{uuid4().hex}@example.org",
        password_hash="",
        consent_version="1",
        created_at=datetime.now(UTC),
    )
    session.add(user)
    session.flush()
    return Account(user.id, create_sign_in(session, settings, user).token)


@contextmanager
def start_server(
    settings: Settings, worker_count: int = 1, log_file: IO[bytes] | None = None
) -> Iterator[ServerProcess]:
    """Start uvicorn on a free loopback port. Requests wait in the backlog until it is ready."""
    environment = os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_none=True).items()
    }
    with socket.create_server(("127.0.0.1", 0), backlog=1024) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [sys.executable, "-m", "uvicorn", "app.main:create_app", "--factory"]
        command += ["--fd", str(listener.fileno()), "--workers", str(worker_count)]
        command += ["--log-level", "warning"]
        command += ["--timeout-graceful-shutdown", str(SHUTDOWN_TIMEOUT_SECONDS)]
        command += ["--timeout-worker-healthcheck", str(REQUEST_TIMEOUT_SECONDS)]
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
    try:
        yield ServerProcess(process, base_url)
    finally:
        process.terminate()
        process.wait()


def save_account(settings: Settings) -> Account:
    with open_transaction(settings.database_url) as session:
        return create_account(session, settings)
