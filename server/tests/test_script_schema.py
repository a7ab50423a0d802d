import pytest
from pydantic import ValidationError

from app.content.kinds import CONTENT_DIRECTORY, SCRIPTS
from app.content.script_schema import CoachScript
from tests.support import Json

SCRIPT_PATHS = sorted((CONTENT_DIRECTORY / SCRIPTS.directory_name).glob("*.json"))
TEXT = {"en": "Hello", "de": "Hallo"}


def parse_steps(*steps: Json) -> CoachScript:
    return CoachScript.model_validate({"id": "sample", "version": 1, "title": TEXT, "steps": steps})


def create_replies(**reply: object) -> Json:
    return {"type": "replies", "replies": [{"label": TEXT, **reply}]}


def create_branches(**operand: str) -> list[Json]:
    return [{"when": [{**operand, "operator": "equals", "value": True}], "next": "start"}]


def test_shipped_scripts_are_valid() -> None:
    scripts = [CoachScript.model_validate_json(path.read_bytes()) for path in SCRIPT_PATHS]

    assert [script.id for script in scripts] == [path.stem for path in SCRIPT_PATHS]
    assert {"menu", "onboarding", "weekResult"} <= {script.id for script in scripts}


def test_accepts_a_loop_through_an_input() -> None:
    script = parse_steps(
        {"id": "start", "next": "question"},
        {"id": "question", "input": create_replies(value=True), "next": "start"},
    )

    assert script.steps[1].next == "start"


def test_names_the_steps_of_a_loop_without_an_input() -> None:
    with pytest.raises(ValidationError, match="loop without an input: start -> end -> start"):
        parse_steps({"id": "start", "next": "end"}, {"id": "end", "next": "start"})


def test_names_a_duplicate_step_id() -> None:
    with pytest.raises(ValidationError, match="duplicate step id 'start'"):
        parse_steps({"id": "start"}, {"id": "start"})


def test_names_an_unreachable_step() -> None:
    with pytest.raises(ValidationError, match="step 'other' is unreachable"):
        parse_steps({"id": "start"}, {"id": "other"})


def test_rejects_an_onboarding_script_that_cannot_complete() -> None:
    script = {"id": "onboarding", "version": 1, "title": TEXT, "steps": [{"id": "start"}]}

    with pytest.raises(ValidationError, match="no reply with action 'completeOnboarding'"):
        CoachScript.model_validate(script)


@pytest.mark.parametrize(
    ("step", "expected_message"),
    [
        ({"next": "end"}, "step 'start' refers to missing step 'end'"),
        ({"nxet": "end"}, r"steps\.0\.nxet\s+Extra inputs"),
        ({"text": {"en": "Hello"}}, r"steps\.0\.text\.de\s+Field required"),
        ({"text": {"en": "{{fact.age}}", "de": "Hallo"}}, "unknown placeholder 'fact.age'"),
        ({"text": {"en": "Hello", "de": "{{answer.age}}"}}, "unknown placeholder 'answer.age'"),
        ({"branches": create_branches(fact="age")}, r"when\.0\.fact\s+Input should be.*'age'"),
        ({"branches": create_branches(answer="age")}, "step 'start' tests unknown answer 'age'"),
        ({"branches": create_branches()}, "exactly one of fact and answer"),
        ({"input": create_replies(action="print")}, r"action\s+Input should be.*'print'"),
        ({"input": create_replies()}, "a reply needs a value or an action"),
        (
            {"input": create_replies(value=1, when=create_branches(answer="start")[0]["when"])},
            "at least one reply must have no condition",
        ),
        (
            {"input": {"type": "number", "label": TEXT, "minimum": 5, "maximum": 1}},
            "minimum 5 is greater than maximum 1",
        ),
        (
            {"input": create_replies(value=True, action="completeOnboarding")},
            "can run 'completeOnboarding' without answer 'morningTime'",
        ),
    ],
)
def test_names_the_fault_in_a_step(step: Json, expected_message: str) -> None:
    with pytest.raises(ValidationError, match=expected_message):
        parse_steps({"id": "start", **step})
