from fastapi.testclient import TestClient

from tests.support import (
    advance_clock,
    freeze_clock,
    get_error,
    post_login,
    post_registration,
    post_reset,
    post_reset_confirmation,
)


def fail_logins(client: TestClient, count: int) -> None:
    for _ in range(count):
        post_login(client, password="wrong")


def test_limits_guesses_at_a_date_of_birth(client: TestClient) -> None:
    for _ in range(5):
        post_registration(client, insuranceNumber="a 123456780", dateOfBirth="1958-03-15")
    assert get_error(post_registration(client)) == (429, "rate_limited")


def test_limits_registrations_per_address(client: TestClient) -> None:
    for index in range(30):
        post_registration(client, insuranceNumber=f"B{index:09}")
    assert get_error(post_registration(client)) == (429, "rate_limited")


def test_limited_login_names_the_delay(user_client: TestClient) -> None:
    with freeze_clock():
        fail_logins(user_client, 10)
        response = post_login(user_client)
    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_limit_ends_with_its_window(user_client: TestClient) -> None:
    fail_logins(user_client, 11)
    with advance_clock(minutes=15):
        assert post_login(user_client).status_code == 200


def test_successful_login_clears_the_failures(user_client: TestClient) -> None:
    fail_logins(user_client, 9)
    post_login(user_client)
    assert post_login(user_client).status_code == 200


def test_limit_does_not_affect_another_account(other_user_client: TestClient) -> None:
    fail_logins(other_user_client, 11)
    assert post_login(other_user_client, email="other@example.org").status_code == 200


def test_limits_reset_requests(client: TestClient) -> None:
    statuses = [post_reset(client).status_code for _ in range(4)]
    assert statuses == [204, 204, 204, 429]


def test_limits_reset_confirmations(client: TestClient) -> None:
    statuses = [post_reset_confirmation(client, "123456").status_code for _ in range(21)]
    assert statuses == [422] * 20 + [429]
