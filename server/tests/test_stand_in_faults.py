"""The stand-in's control routes. The app's fault tests cover delays beyond its timeout."""

import pytest
from fastapi.testclient import TestClient

from tests.support import get_error, post_registration
from tests.sync_support import build_record, post_sync, run_sync


@pytest.fixture
def server_kind() -> str:
    return "stand_in"


def set_sync_fault(client: TestClient, **fields: object) -> None:
    assert client.post("/control/faults", json={"path": "/sync"} | fields).status_code == 204


@pytest.mark.parametrize(("phase", "record_count"), [("beforeApplying", 0), ("afterApplying", 1)])
def test_phase_decides_whether_a_failed_request_is_applied(
    user_client: TestClient, phase: str, record_count: int
) -> None:
    set_sync_fault(user_client, phase=phase, statusCode=503)
    response = post_sync(user_client, {"goals": [build_record("goals")]})
    user_client.delete("/control/faults")
    assert get_error(response) == (503, "internal_error")
    assert len(run_sync(user_client)["changes"].get("goals", [])) == record_count


@pytest.mark.parametrize("phase", ["beforeApplying", "afterApplying"])
def test_delayed_request_gets_its_normal_response(user_client: TestClient, phase: str) -> None:
    record = build_record("goals")
    run_sync(user_client, {"goals": [record]})
    set_sync_fault(user_client, phase=phase, delaySeconds=0.01)
    assert run_sync(user_client)["changes"] == {"goals": [record]}


def test_401_fault_affects_only_its_path(user_client: TestClient) -> None:
    set_sync_fault(user_client, statusCode=401)
    assert get_error(post_sync(user_client)) == (401, "invalid_token")
    assert user_client.post("/auth/refresh").status_code == 200


def test_refuses_an_unknown_fault_field(client: TestClient) -> None:
    response = client.post("/control/faults", json={"path": "/sync", "status": 503})
    assert get_error(response) == (422, "invalid_request")


def test_added_member_can_register(client: TestClient) -> None:
    member = {"insuranceNumber": "B000000002", "dateOfBirth": "1960-01-02"}
    client.post("/control/members", json=member)
    assert post_registration(client, **member).status_code == 200
