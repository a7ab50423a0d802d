"""Operator commands: `python -m app.cli --help`."""

import argparse
import json
import sys
from collections.abc import Sequence
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from app.content.check import find_content_faults
from app.content.service import load_shipped_content
from app.database import open_transaction
from app.epoch.service import rotate_epoch
from app.main import create_api
from app.members.member_file import MemberFileError, read_member_file
from app.members.service import save_members
from app.settings import DatabaseSettings, MemberSettings


def import_members(path: Path) -> None:
    settings = MemberSettings()
    birth_dates = read_member_file(path)
    with open_transaction(settings.database_url) as session:
        save_members(session, settings.insurance_number_key, birth_dates)
    print(f"Members imported: {len(birth_dates)}")


def load_content() -> None:
    with open_transaction(DatabaseSettings().database_url) as session:
        row_count = load_shipped_content(session)
    print(f"Content rows written: {row_count}")


def check_content() -> None:
    with open_transaction(DatabaseSettings().database_url) as session:
        faults = list(find_content_faults(session))
    for fault in faults:
        print(fault)
    print(f"Faults found: {len(faults)}")
    if faults:
        sys.exit(1)


def finish_restore() -> None:
    with open_transaction(DatabaseSettings().database_url) as session:
        epoch = rotate_epoch(session)
    print(f"New database epoch: {epoch}")


def export_openapi() -> None:
    print(json.dumps(create_api().openapi(), indent=2))


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m app.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    import_parser = commands.add_parser("import-members", help="add or correct members")
    import_parser.add_argument("file", type=Path, help="CSV with insurance_number, date_of_birth")
    commands.add_parser("load-content", help="load the shipped content, keeping edited rows")
    commands.add_parser("check-content", help="list the faults in all content rows and drafts")
    commands.add_parser("finish-restore", help="make phones send what a restored backup lacks")
    commands.add_parser("export-openapi", help="print the OpenAPI document")
    return parser


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        match arguments.command:
            case "import-members":
                import_members(arguments.file)
            case "load-content":
                load_content()
            case "check-content":
                check_content()
            case "finish-restore":
                finish_restore()
            case "export-openapi":
                export_openapi()
    except MemberFileError as error:
        sys.exit(f"{error}\nNothing was imported.")
    except ValidationError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        sys.exit(f"Check DATABASE_URL and run `alembic upgrade head`: {error.orig}")


if __name__ == "__main__":
    main()
