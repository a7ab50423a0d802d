import hmac

from pydantic import SecretStr


def compute_hmac(key: SecretStr, text: str) -> bytes:
    return hmac.digest(key.get_secret_value().encode(), text.encode(), "sha256")
