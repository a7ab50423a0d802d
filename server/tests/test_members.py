from datetime import date
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.cli import main
from app.members.insurance_number import is_valid_insurance_number
from app.members.member_file import MemberFileError, parse_members, read_member_file
from tests.support import count_rows, post_registration

HEADER = "insurance_number,date_of_birth\n"


@pytest.fixture
def member_path(tmp_path: Path, cli_environment: None) -> Path:
    return tmp_path / "members.csv"


@pytest.mark.parametrize("number", ["A123456780", "K220645122", "T012345678", "t 012 345 678"])
def test_accepts_a_valid_insurance_number(number: str) -> None:
    assert is_valid_insurance_number(number)


@pytest.mark.parametrize("number", ["A123456789", "K220645129", "A12345678", "1123456780", ""])
def test_refuses_an_invalid_insurance_number(number: str) -> None:
    assert not is_valid_insurance_number(number)


@pytest.mark.parametrize(
    "text",
    [
        HEADER + "A123456780,1958-03-14\n",
        HEADER + "A123456780,1958-03-14 00:00:00\nA123456780,14.3.1958",
        "\ufeffinsurance_number;date_of_birth\r\n;\r\na 123 456 780;14.03.1958\r\n\r\n",
        "Date of Birth\tplan\tInsurance Number\n 14.03.1958 \tbasic\tA123456780\n",
        'Members, January\n\n"insurance_number";"date_of_birth"\n"A123456780";"14.03.1958"\n',
    ],
)
def test_reads_spreadsheet_exports(tmp_path: Path, text: str) -> None:
    path = tmp_path / "members.csv"
    path.write_bytes(text.encode())
    assert read_member_file(path) == {"A123456780": date(1958, 3, 14)}


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (HEADER + "\nA123456789,1958-03-14", "Row 3: insurance_number must be"),
        (HEADER + "A123456780,03/04/1958", "Row 2: date_of_birth must be a date"),
        (HEADER + "A123456780,14.03.58", "Row 2: date_of_birth must be a date"),
        (HEADER + "A123456780", "Row 2: date_of_birth must be a date"),
        (HEADER + "A123456780,2958-03-14", "Row 2: date_of_birth must be between"),
        (HEADER + "A123456780,1958-03-14\nA123456780,1958-03-15", "Row 3: an earlier row"),
        (HEADER, "no rows below its header"),
        ("A123456780,1958-03-14", "No header row"),
    ],
)
def test_names_the_row_and_the_cause(text: str, expected_message: str) -> None:
    with pytest.raises(MemberFileError, match=expected_message):
        parse_members(text)


def test_refuses_another_encoding(tmp_path: Path) -> None:
    path = tmp_path / "members.csv"
    path.write_text(HEADER, encoding="utf-16")
    with pytest.raises(MemberFileError, match="CSV UTF-8"):
        read_member_file(path)


@pytest.mark.parametrize("number", ["K220645122", "A123456780"], ids=["added", "corrected"])
def test_imported_member_can_register(client: TestClient, member_path: Path, number: str) -> None:
    member_path.write_text(f"{HEADER}{number},22.06.1961\n")
    main(["import-members", str(member_path)])
    response = post_registration(client, insuranceNumber=number, dateOfBirth="1961-06-22")
    assert response.status_code == 200


def test_invalid_row_prevents_the_whole_import(engine: Engine, member_path: Path) -> None:
    member_path.write_text(HEADER + "K220645122,22.06.1961\nK220645129,22.06.1961\n")
    with pytest.raises(SystemExit, match="Nothing was imported"):
        main(["import-members", str(member_path)])
    assert count_rows(engine, "members") == 2
