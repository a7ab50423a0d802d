"""Reads the insurer's member list. Errors name the row and the cause, never a value."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, date, datetime
from pathlib import Path

from app.members.insurance_number import is_valid_insurance_number, normalize_insurance_number

COLUMN_NAMES = ("insurance_number", "date_of_birth")
DELIMITERS = ",;\t"
# Formats with slashes or a two-digit year are ambiguous. Spreadsheets may append midnight.
DATE_FORMATS = ("%Y-%m-%d", "%d.%m.%Y")
MIDNIGHT_SUFFIX = re.compile(r"[ T]00:00(:00)?$")
MIN_BIRTH_DATE = date(1900, 1, 1)
MAX_REPORTED_ERROR_COUNT = 20


class MemberFileError(Exception):
    pass


def read_member_file(path: Path) -> dict[str, date]:
    """Return the dates of birth by normalized insurance number, or raise MemberFileError."""
    try:
        return parse_members(path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError as error:
        raise MemberFileError('The file is not UTF-8; save it as "CSV UTF-8".') from error
    except (OSError, csv.Error) as error:
        raise MemberFileError(f"The file is unreadable: {error}") from error


def parse_members(text: str) -> dict[str, date]:
    birth_dates: dict[str, date] = {}
    errors = []
    for row_number, number_text, date_text in iterate_data_rows(text):
        try:
            if not is_valid_insurance_number(number_text):
                raise ValueError(
                    "insurance_number must be a letter and nine digits with a valid check digit"
                )
            number = normalize_insurance_number(number_text)
            birth_date = parse_birth_date(date_text)
            if birth_dates.setdefault(number, birth_date) != birth_date:
                raise ValueError("an earlier row has this insurance_number with another date")
        except ValueError as error:
            errors.append(f"Row {row_number}: {error}.")
    if errors:
        summary = f"Invalid rows: {len(errors)}."
        raise MemberFileError("\n".join([*errors[:MAX_REPORTED_ERROR_COUNT], summary]))
    if not birth_dates:
        raise MemberFileError("The file has no rows below its header.")
    return birth_dates


def iterate_data_rows(text: str) -> Iterator[tuple[int, str, str]]:
    """Yield the row number and the two cells of each non-empty row below the header."""
    delimiter, header_row_number, header = find_header(text)
    rows = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    for row_number, row in enumerate(rows, start=1):
        if row_number > header_row_number and "".join(row).strip():
            cells = dict(zip(header, row, strict=False))
            yield row_number, cells.get("insurance_number", ""), cells.get("date_of_birth", "")


def find_header(text: str) -> tuple[str, int, list[str]]:
    """Return the delimiter, row number and column names of the row that has COLUMN_NAMES."""
    for delimiter in DELIMITERS:
        rows = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
        for row_number, row in enumerate(rows, start=1):
            names = ["_".join(cell.lower().split()) for cell in row]
            if all(names.count(name) == 1 for name in COLUMN_NAMES):
                return delimiter, row_number, names
    raise MemberFileError(
        "No header row has the columns insurance_number and date_of_birth, once each, "
        "separated by a comma, semicolon or tab."
    )


def parse_birth_date(text: str) -> date:
    date_text = "".join(MIDNIGHT_SUFFIX.sub("", text.strip()).split())
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            birth_date = datetime.strptime(date_text, date_format).replace(tzinfo=UTC).date()
            break
    else:
        raise ValueError("date_of_birth must be a date in the form YYYY-MM-DD or DD.MM.YYYY")
    if not MIN_BIRTH_DATE <= birth_date <= datetime.now(UTC).date():
        raise ValueError("date_of_birth must be between 1900 and today")
    return birth_date
