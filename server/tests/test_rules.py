import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import Engine

from app.content.kinds import ITEMS, RULES
from tests.support import Json, execute_sql


def fetch_rules(client: TestClient) -> dict[str, Json]:
    return {rule["id"]: rule for rule in client.get("/content").json()["rules"]}


def test_ships_at_least_20_rules() -> None:
    assert len(RULES.shipped_documents) >= 20


def test_shipped_rules_open_shipped_lessons() -> None:
    item_ids = {rule.item_id for rule in RULES.shipped_documents.values() if rule.item_id}
    assert {ITEMS.shipped_documents[item_id].type for item_id in item_ids} == {"lesson"}


@pytest.mark.parametrize(
    ("change", "message"),
    [
        ({"action": "openShop"}, "action"),
        ({"action": "openLesson"}, "itemId is required"),
        ({"itemId": "warningSigns"}, "only with it"),
        ({"when": []}, "at least 1 item"),
        ({"when": [{"fact": "weight", "operator": "equals", "value": 1}]}, "when.0.fact"),
        ({"reason": {"en": "Text", "de": "{{fact.weight}}"}}, "unknown placeholder 'fact.weight'"),
        ({"cooldownDays": 91}, "less than or equal to 90"),
    ],
)
def test_rejects_an_invalid_rule(change: Json, message: str) -> None:
    body = RULES.adapter.dump_python(RULES.shipped_documents["measurementGap"], mode="json")
    with pytest.raises(ValidationError, match=message):
        RULES.adapter.validate_python(body | change)


@pytest.mark.usefixtures("shipped_content")
def test_serves_an_edited_rule(user_client: TestClient, engine: Engine) -> None:
    execute_sql(engine, """UPDATE recommendation_rules SET body = body || '{"priority": 1}'""")
    assert fetch_rules(user_client)["measurementGap"]["priority"] == 1


@pytest.mark.usefixtures("shipped_content")
def test_invalid_row_falls_back_to_the_shipped_rule(
    user_client: TestClient, engine: Engine
) -> None:
    execute_sql(engine, """UPDATE recommendation_rules SET body = body || '{"action": "x"}'""")
    assert fetch_rules(user_client)["measurementGap"]["action"] == "startMeasurement"
