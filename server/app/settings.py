"""Settings from the environment or server/.env. Each command requires only those it uses."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, DirectoryPath, EmailStr, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 10


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError(
            f"secret must have at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(repr=False)


class MemberSettings(DatabaseSettings):
    insurance_number_key: StrongSecret


class Settings(MemberSettings):
    jwt_secret: StrongSecret
    mail_from: EmailStr
    feedback_email: EmailStr
    attachment_directory: DirectoryPath
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    database_pool_size: PositiveInt = 10
    rate_limit_factor: PositiveInt = 1
