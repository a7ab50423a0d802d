from concurrent.futures import ThreadPoolExecutor
from typing import Any

from fastapi.testclient import TestClient

from tests.support import Json, advance_clock, record_statements
from tests.sync_support import (
    LATER,
    build_deletion,
    build_record,
    build_records,
    run_sync,
)


def list_ids(response: Json) -> list[str]:
    groups = [*response["changes"].values(), response["deletions"]]
    return [entry["id"] for group in groups for entry in group]


def count_statements(client: TestClient, **arguments: Any) -> int:
    with record_statements() as statements:
        run_sync(client, **arguments)
    return len(statements)


def test_pages_through_collections_and_deletions(user_client: TestClient) -> None:
    weeks, messages = build_records("protocolWeeks", 400), build_records("chatMessages", 400)
    deletions = [build_deletion("profiles", item, LATER) for item in build_records("profiles", 100)]
    run_sync(user_client, {"chatMessages": messages}, deletions)
    run_sync(user_client, {"protocolWeeks": weeks[:1]})
    run_sync(user_client, {"protocolWeeks": weeks[1:]})

    first_page = run_sync(user_client)
    second_page = run_sync(user_client, cursor=first_page["cursor"])

    assert (len(list_ids(first_page)), first_page["hasMore"]) == (500, True)
    assert (len(list_ids(second_page)), second_page["hasMore"]) == (400, False)
    assert {*list_ids(first_page), *list_ids(second_page)} == {
        entry["id"] for entry in (*weeks, *messages, *deletions)
    }


def test_exactly_one_full_page_has_no_more(user_client: TestClient) -> None:
    run_sync(user_client, {"protocolWeeks": build_records("protocolWeeks", 500)})
    assert run_sync(user_client)["hasMore"] is False


def test_winners_that_fill_the_response_postpone_the_page(user_client: TestClient) -> None:
    weeks, profile = build_records("protocolWeeks", 500), build_record("profiles")
    cursor = run_sync(user_client, {"protocolWeeks": weeks})["cursor"]
    run_sync(user_client, {"profiles": [profile]})

    response = run_sync(user_client, {"protocolWeeks": weeks}, cursor=cursor)

    assert (len(list_ids(response)), response["hasMore"]) == (500, True)
    assert run_sync(user_client, cursor=response["cursor"])["changes"] == {"profiles": [profile]}


def test_push_also_returns_changes_of_other_devices(user_client: TestClient) -> None:
    profile = build_record("profiles")
    run_sync(user_client, {"profiles": [profile]})
    response = run_sync(user_client, {"protocolWeeks": [build_record("protocolWeeks")]})
    assert response["changes"] == {"profiles": [profile]}


def test_cursor_stays_valid_when_the_server_clock_moves_back(user_client: TestClient) -> None:
    cursor = run_sync(user_client, {"profiles": [build_record("profiles")]})["cursor"]
    week = build_record("protocolWeeks")
    with advance_clock(hours=-1):
        run_sync(user_client, {"protocolWeeks": [week]})
    assert run_sync(user_client, cursor=cursor)["changes"] == {"protocolWeeks": [week]}


def test_reader_misses_nothing_during_concurrent_pushes(user_client: TestClient) -> None:
    batches = [build_records("protocolWeeks", 10) for _ in range(45)]
    received_ids: list[str] = []
    cursor = None
    with user_client, ThreadPoolExecutor(len(batches)) as executor:
        pushes = [
            executor.submit(run_sync, user_client, {"protocolWeeks": batch}) for batch in batches
        ]
        is_finished = False
        while not is_finished:
            is_finished = all(push.done() for push in pushes)
            response = run_sync(user_client, cursor=cursor)
            received_ids += list_ids(response)
            cursor = response["cursor"]
    assert sorted(received_ids) == sorted(week["id"] for batch in batches for week in batch)


def test_idle_sync_runs_two_statements(user_client: TestClient) -> None:
    cursor = run_sync(user_client, {"profiles": [build_record("profiles")]})["cursor"]
    assert count_statements(user_client, cursor=cursor) == 2


def test_full_batch_runs_six_statements(user_client: TestClient) -> None:
    changes = {"measurementSessions": build_records("measurementSessions", 500)}
    assert count_statements(user_client, changes=changes) == 6
