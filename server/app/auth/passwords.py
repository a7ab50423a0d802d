from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    return str(PASSWORD_CONTEXT.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails after a dummy check of equal duration."""
    return bool(PASSWORD_CONTEXT.verify(password, password_hash))
