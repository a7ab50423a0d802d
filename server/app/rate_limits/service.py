"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete, text
from sqlmodel import Session, col

from app.auth.tokens import TokenClaims
from app.dependencies import EngineDependency, SettingsDependency
from app.errors import RetryableError
from app.hashing import compute_hmac
from app.rate_limits.models import AttemptCounter

# SQLAlchemy cannot cache an ON CONFLICT construct, and would compile it for every request.
INCREMENT_STATEMENT = text("""
    INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at)
    SELECT :key_hash, 1, :window_end
    WHERE CAST(:sign_in_id AS uuid) IS NULL
        OR EXISTS (SELECT FROM sign_ins WHERE user_id = :user_id AND id = :sign_in_id)
    ON CONFLICT (key_hash) DO UPDATE SET
        attempt_count =
            CASE WHEN counter.expires_at <= :now THEN 1 ELSE counter.attempt_count + 1 END,
        expires_at =
            CASE WHEN counter.expires_at <= :now THEN :window_end ELSE counter.expires_at END
    RETURNING attempt_count, expires_at
""")


class RateLimitedError(RetryableError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Retry after the number of seconds in Retry-After."


@dataclass(frozen=True)
class RateLimit:
    name: str
    window: timedelta
    max_attempts_per_subject: int
    # Higher than the subject's limit, because mobile carriers put many phones behind one address.
    max_attempts_per_address: int


class RateLimiter:
    def __init__(
        self, request: Request, engine: EngineDependency, settings: SettingsDependency
    ) -> None:
        self.client_address = request.client.host if request.client else ""
        self.engine = engine
        self.settings = settings

    def count_attempt(self, limit: RateLimit, subject: str) -> None:
        """Count an attempt for `subject` and the client address, or raise RateLimitedError.

        Call this before the request's session runs a statement, so that the request never holds
        two connections.
        """
        for key, max_attempts in (
            (f"address:{self.client_address}", limit.max_attempts_per_address),
            (f"subject:{subject}", limit.max_attempts_per_subject),
        ):
            self.increment_counter(f"{limit.name}:{key}", limit.window, max_attempts)

    def clear_attempts(self, session: Session, limit: RateLimit, subject: str) -> None:
        key_hash = self._hash_key(f"{limit.name}:subject:{subject}")
        session.exec(delete(AttemptCounter).where(col(AttemptCounter.key_hash) == key_hash))

    def increment_counter(
        self,
        key: str,
        window: timedelta,
        max_attempts: int,
        claims: TokenClaims | None = None,
    ) -> None:
        """Count an attempt for `key`, unless `claims` are revoked, or raise RateLimitedError."""
        now = datetime.now(UTC)
        parameters = {
            "key_hash": self._hash_key(key),
            "now": now,
            "window_end": now + window,
            "user_id": claims and claims.user_id,
            "sign_in_id": claims and claims.sign_in_id,
        }
        # A separate transaction, because a failed attempt rolls back the request's own.
        with self.engine.begin() as connection:
            counter = connection.execute(INCREMENT_STATEMENT, parameters).first()
        if counter and counter.attempt_count > max_attempts * self.settings.rate_limit_factor:
            raise RateLimitedError(counter.expires_at - now)

    def _hash_key(self, key: str) -> bytes:
        return compute_hmac(self.settings.insurance_number_key, key)


RateLimiterDependency = Annotated[RateLimiter, Depends(scope="function")]
