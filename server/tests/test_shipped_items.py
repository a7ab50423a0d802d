from pathlib import Path

import pytest

from app.content.item_schema import ContentTopic, Lesson, Quiz, SelfTest
from app.content.kinds import CONTENT_DIRECTORY, ITEMS

ITEM_PATHS = sorted((CONTENT_DIRECTORY / ITEMS.directory_name).iterdir())


def list_self_tests() -> list[SelfTest]:
    return [item for item in ITEMS.shipped_documents.values() if isinstance(item, SelfTest)]


@pytest.mark.parametrize("path", ITEM_PATHS, ids=lambda path: path.name)
def test_item_is_valid_in_both_languages(path: Path) -> None:
    # CoachText requires a non-empty `en` and `de`.
    item = ITEMS.adapter.validate_json(path.read_bytes())
    assert path.name == f"{item.id}.json"


@pytest.mark.parametrize(
    ("item_type", "minimum_count"), [("lesson", 16), ("quiz", 8), ("selftest", 3), ("tip", 32)]
)
def test_ships_the_minimum_count(item_type: str, minimum_count: int) -> None:
    assert sum(item.type == item_type for item in ITEMS.shipped_documents.values()) >= minimum_count


@pytest.mark.parametrize("item_type", ["lesson", "quiz", "tip"])
def test_covers_every_topic(item_type: str) -> None:
    items = ITEMS.shipped_documents.values()
    assert {item.topic for item in items if item.type == item_type} == set(ContentTopic)


def test_lessons_have_three_to_five_pages() -> None:
    items = ITEMS.shipped_documents.values()
    assert {len(item.pages) for item in items if isinstance(item, Lesson)} <= {3, 4, 5}


def test_quizzes_have_four_questions() -> None:
    items = ITEMS.shipped_documents.values()
    assert {len(item.questions) for item in items if isinstance(item, Quiz)} == {4}


def test_every_next_item_exists() -> None:
    next_ids = {result.next_item_id for item in list_self_tests() for result in item.results}
    assert next_ids - set(ITEMS.shipped_documents) == set()


def test_every_self_test_result_is_reachable() -> None:
    for item in list_self_tests():
        maximum_score = sum(
            max(option.points for option in question.options) for question in item.questions
        )
        assert item.results[-1].minimum_score <= maximum_score, item.id
