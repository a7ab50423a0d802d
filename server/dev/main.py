"""The development server: `python -m dev.main [--reset]`."""

import argparse
import sys

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy.exc import ArgumentError, DBAPIError

from app.mail.mailer import Mail
from app.main import create_app
from app.settings import SERVER_DIRECTORY, Settings
from dev.database import (
    DevelopmentDatabaseSettings,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from dev.seed import SeedMember, read_seed_members, seed_database

ATTACHMENT_DIRECTORY = SERVER_DIRECTORY / ".attachments"
LOCAL_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class DevelopmentServerSettings(DevelopmentDatabaseSettings):
    host: str = "127.0.0.1"
    port: int = 8000


class ConsoleMailer:
    def send_mail(self, mail: Mail) -> None:
        print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        if mail.attachment_path:
            print(f"Attachment: {ATTACHMENT_DIRECTORY / mail.attachment_path}", flush=True)


def create_development_settings(database_url: str) -> Settings:
    ATTACHMENT_DIRECTORY.mkdir(exist_ok=True)
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("development-only-token-signing-secret"),
        insurance_number_key=SecretStr("development-only-insurance-number-key"),
        smtp_host="localhost",
        mail_from="ebbwell@example.org",
        feedback_email="team@example.org",
        attachment_directory=ATTACHMENT_DIRECTORY,
        rate_limit_factor=1000,
    )


def create_development_app(settings: Settings) -> FastAPI:
    app = create_app(settings, ConsoleMailer())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app


def prepare_database(database_url: str, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except ArgumentError:
        sys.exit("Set DATABASE_URL in the form postgresql://user:password@localhost/ebbwell.")
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL in server/.env to a server and a role that "
            f"may create databases ({cause})."
        )
    migrate_database(database_url)


def print_members(members: list[SeedMember]) -> None:
    print("Test logins:")
    for member in members:
        if member.login:
            print(f"  {member.login.email}  {member.login.password}")
    print("Test members for registration (insurance number, date of birth):")
    for member in members:
        if not member.login:
            print(f"  {member.insurance_number}  {member.date_of_birth}")
    sys.stdout.flush()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.main")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    server_settings = DevelopmentServerSettings()
    settings = create_development_settings(server_settings.database_url)
    prepare_database(settings.database_url, should_reset=arguments.reset)
    members = read_seed_members()
    seed_database(settings, members)
    print_members(members)
    app = create_development_app(settings)
    uvicorn.run(app, host=server_settings.host, port=server_settings.port, access_log=False)


if __name__ == "__main__":
    main()
