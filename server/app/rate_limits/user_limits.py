"""Per-user rate limits of the routes that a signed-in phone calls without user action."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi import Depends

from app.auth.dependencies import ClaimsDependency
from app.rate_limits.service import RateLimiterDependency


@dataclass(frozen=True)
class UserRateLimit:
    """A route dependency that runs one statement.

    It must precede authentication, so that the request never holds two connections.
    """

    name: str
    window: timedelta
    max_request_count: int

    def __call__(self, claims: ClaimsDependency, limiter: RateLimiterDependency) -> None:
        # An expired or revoked token is not counted, or its holder could block the user's sync.
        if claims.is_expired():
            return
        key = f"{self.name}:subject:{claims.user_id}"
        limiter.increment_counter(key, self.window, self.max_request_count, claims)


SYNC_RATE_LIMIT = Depends(UserRateLimit("sync", timedelta(minutes=1), 600))
CONTENT_RATE_LIMIT = Depends(UserRateLimit("content", timedelta(minutes=1), 30))
REFRESH_RATE_LIMIT = Depends(UserRateLimit("refresh", timedelta(minutes=1), 30))
