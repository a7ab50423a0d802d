from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, insert

from app.cli import main
from app.content.kinds import CONTENT_KINDS
from app.content.models import CoachScriptRow
from app.content.schemas import ContentResponse
from tests.support import Json, execute_sql

pytestmark = pytest.mark.usefixtures("shipped_content")

TEXT = {"en": "Hello", "de": "Hallo"}
UNKNOWN_ACTION_INPUT = {"type": "replies", "replies": [{"label": TEXT, "action": "fly"}]}
UNKNOWN_FACT_BRANCH = {"when": [{"fact": "age", "operator": "equals", "value": 1}], "next": "a"}
TABLE_NAMES = [kind.row_type.__tablename__ for kind in CONTENT_KINDS]


def build_script(*steps: Json) -> Json:
    return {"id": "extra", "version": 1, "title": TEXT, "steps": list(steps)}


BROKEN_SCRIPTS = [
    ([], "body: must be an object in { }"),
    (build_script({"id": "a", "text": {"en": "Hi"}}), "body.steps['a'].text.de: is required"),
    (build_script({"id": "a", "nxt": "a"}), "body.steps['a'].nxt: is not a known key"),
    (build_script({"id": "a", "next": "b"}), "body: step 'a' refers to missing step 'b'"),
    (build_script({"id": "a", "next": "a"}), "body: loop without an input: a -> a"),
    (build_script({"id": "a"}) | {"id": "other"}, "body.id: is 'other' but must equal"),
    (
        build_script({"id": "a", "input": UNKNOWN_ACTION_INPUT}),
        "body.steps['a'].input.replies[0].action: unknown value 'fly'; use '",
    ),
    (
        build_script({"id": "a", "branches": [UNKNOWN_FACT_BRANCH]}),
        "body.steps['a'].branches[0].when[0].fact: unknown value 'age'; use '",
    ),
]


def insert_script(engine: Engine, body: object, published_at: datetime | None = None) -> None:
    with engine.begin() as connection:
        values = {"id": "extra", "body": body, "published_at": published_at}
        connection.execute(insert(CoachScriptRow).values(values))


def insert_broken_row(engine: Engine, table_name: str) -> None:
    execute_sql(
        engine, f"INSERT INTO {table_name} (id, body, published_at) VALUES ('extra', '7', now())"
    )


def run_failing_check(capsys: pytest.CaptureFixture[str]) -> str:
    with pytest.raises(SystemExit, match=r"^1$"):
        main(["check-content"])
    return capsys.readouterr().out


def test_shipped_content_has_no_fault(capsys: pytest.CaptureFixture[str]) -> None:
    main(["check-content"])
    assert capsys.readouterr().out.endswith("Faults found: 0\n")


@pytest.mark.parametrize(("body", "expected_fault"), BROKEN_SCRIPTS)
def test_names_the_row_and_fault_of_a_draft(
    engine: Engine, capsys: pytest.CaptureFixture[str], body: object, expected_fault: str
) -> None:
    insert_script(engine, body)
    assert f"coach_scripts, row 'extra' (draft): {expected_fault}" in run_failing_check(capsys)


@pytest.mark.parametrize("body", [body for body, _ in BROKEN_SCRIPTS])
def test_broken_script_leaves_the_served_content_unchanged(
    user_client: TestClient, engine: Engine, body: object
) -> None:
    expected_content = user_client.get("/content").json()
    insert_script(engine, body, published_at=datetime.now(UTC))
    assert user_client.get("/content").json() == expected_content


@pytest.mark.parametrize("table_name", TABLE_NAMES)
def test_reports_a_broken_row_of_each_kind(
    engine: Engine, capsys: pytest.CaptureFixture[str], table_name: str
) -> None:
    insert_broken_row(engine, table_name)
    assert f"{table_name}, row 'extra' (published): body: " in run_failing_check(capsys)


@pytest.mark.parametrize("table_name", TABLE_NAMES)
def test_does_not_serve_a_broken_row_of_any_kind(
    user_client: TestClient, engine: Engine, table_name: str
) -> None:
    expected_content = user_client.get("/content").json()
    insert_broken_row(engine, table_name)
    assert user_client.get("/content").json() == expected_content


@pytest.mark.parametrize(
    ("statement", "expected_fault"),
    [
        ("DELETE FROM content_items", "refers to missing item 'saltAndPressure'"),
        (
            "UPDATE content_items SET published_at = NULL",
            "refers to item 'saltAndPressure', which is not published",
        ),
    ],
)
def test_reports_a_reference_to_an_unavailable_item(
    user_client: TestClient,
    engine: Engine,
    capsys: pytest.CaptureFixture[str],
    statement: str,
    expected_fault: str,
) -> None:
    execute_sql(engine, f"{statement} WHERE id = 'saltAndPressure'")
    assert f"row 'saltHabits' (published): {expected_fault}" in run_failing_check(capsys)
    content = ContentResponse.model_validate(user_client.get("/content").json())
    assert "saltHabits" in {item.id for item in content.items}
