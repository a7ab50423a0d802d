from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from app.auth.errors import InvalidTokenError

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    sign_in_id: UUID
    expires_at: datetime
    epoch: UUID

    def is_expired(self) -> bool:
        return self.expires_at <= datetime.now(UTC)


def encode_token(secret: SecretStr, claims: TokenClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.sign_in_id),
        "exp": claims.expires_at,
        "epoch": str(claims.epoch),
    }
    return jwt.encode(payload, secret.get_secret_value(), ALGORITHM)


def decode_token(secret: SecretStr, token: str) -> TokenClaims:
    """Verify the signature only. The caller checks the expiry after looking up the user."""
    try:
        payload = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "sid", "exp", "epoch"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        sign_in_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
        epoch=UUID(payload["epoch"]),
    )
