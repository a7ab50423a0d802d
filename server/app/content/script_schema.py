"""The format of a coach script, and the checks that a script passes before it is served."""

from collections import Counter
from collections.abc import Iterator, Mapping
from graphlib import CycleError, TopologicalSorter
from typing import Annotated, Literal, Self

from annotated_types import Ge, Interval, MinLen
from pydantic import Field, model_validator

from app.content.common_schema import (
    CoachOperator,
    CoachText,
    ContentModel,
    Identifier,
    ScriptValue,
)
from app.content.script_vocabulary import CoachAction, CoachCard, CoachFact, CoachIcon
from app.fields import TimeOfDay

# The steps whose answers an action reads: every path to the action must pass through them.
REQUIRED_ANSWERS: Mapping[CoachAction, tuple[str, ...]] = {
    CoachAction.COMPLETE_ONBOARDING: (
        "hasHypertension",
        "hasType2Diabetes",
        "morningTime",
        "eveningTime",
    ),
    CoachAction.SAVE_SLEEP_ENTRY: ("bedtime", "riseTime", "latencyMin", "wakeups", "rating"),
}


class CoachCondition(ContentModel):
    """Compares either a fact or the answer to the step with the id `answer` to `value`."""

    fact: CoachFact | None = None
    answer: Identifier | None = None
    operator: CoachOperator
    value: ScriptValue

    @model_validator(mode="after")
    def check_operand(self) -> Self:
        if (self.fact is None) == (self.answer is None):
            raise ValueError("a condition needs exactly one of fact and answer")
        return self


class CoachReply(ContentModel):
    """A quick reply. Without `value` it only runs `action`, and the step stays open.

    A reply with a `description` is shown as a row, any other as a chip.
    """

    label: CoachText
    description: CoachText | None = None
    icon: CoachIcon | None = None
    value: ScriptValue | None = None
    action: CoachAction | None = None
    when: list[CoachCondition] | None = None

    @model_validator(mode="after")
    def check_effect(self) -> Self:
        if self.value is None and self.action is None:
            raise ValueError("a reply needs a value or an action")
        return self


class CoachRepliesInput(ContentModel):
    type: Literal["replies"]
    replies: Annotated[list[CoachReply], MinLen(1)]

    @model_validator(mode="after")
    def check_unconditional_reply(self) -> Self:
        if all(reply.when for reply in self.replies):
            raise ValueError("at least one reply must have no condition")
        return self


class CoachNumberInput(ContentModel):
    """Accepts an integer from `minimum` to `maximum`."""

    type: Literal["number"]
    label: CoachText
    minimum: Annotated[int, Ge(0)]
    maximum: int
    suggestions: list[int] | None = None

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if self.minimum > self.maximum:
            raise ValueError(f"minimum {self.minimum} is greater than maximum {self.maximum}")
        for suggestion in self.suggestions or []:
            if not self.minimum <= suggestion <= self.maximum:
                raise ValueError(f"suggestion {suggestion} is outside minimum and maximum")
        return self


class CoachTimeInput(ContentModel):
    """Accepts a time from `earliest` to `latest`. The range may cross midnight."""

    type: Literal["time"]
    label: CoachText
    suggestions: Annotated[list[TimeOfDay], MinLen(1)]
    earliest: TimeOfDay
    latest: TimeOfDay


class CoachTextInput(ContentModel):
    """Accepts free text. With `skipLabel` the answer is optional."""

    type: Literal["text"]
    label: CoachText
    max_length: Annotated[int, Interval(ge=1, le=1000)]
    skip_label: CoachText | None = None


CoachInput = Annotated[
    CoachRepliesInput | CoachNumberInput | CoachTimeInput | CoachTextInput,
    Field(discriminator="type"),
]


class CoachBranch(ContentModel):
    when: Annotated[list[CoachCondition], MinLen(1)]
    next: Identifier


class CoachStep(ContentModel):
    """Shows `text` and `card`, waits for `input`, and continues.

    It continues at the first branch whose conditions all hold, else at `next`, else the script
    ends. `progress` is the question number that the header shows from this step on.
    """

    id: Identifier
    progress: Annotated[int, Ge(1)] | None = None
    text: CoachText | None = None
    card: CoachCard | None = None
    input: CoachInput | None = None
    branches: list[CoachBranch] | None = None
    next: Identifier | None = None

    def list_successor_ids(self) -> list[str]:
        branch_targets = [branch.next for branch in self.branches or []]
        return [*branch_targets, self.next] if self.next else branch_targets

    def list_replies(self) -> list[CoachReply]:
        return self.input.replies if isinstance(self.input, CoachRepliesInput) else []

    def list_conditions(self) -> list[CoachCondition]:
        guards: list[CoachBranch | CoachReply] = [*(self.branches or []), *self.list_replies()]
        return [condition for guard in guards for condition in guard.when or []]


class CoachScript(ContentModel):
    """A conversation that starts at the first of `steps`."""

    id: Identifier
    version: Annotated[int, Ge(1)]
    title: CoachText
    steps: Annotated[list[CoachStep], MinLen(1)]

    @model_validator(mode="after")
    def check_steps(self) -> Self:
        # The graph checks assume that every reference resolves.
        faults = list(find_reference_faults(self.steps)) or list(find_graph_faults(self.steps))
        if faults:
            raise ValueError("; ".join(faults))
        return self

    @model_validator(mode="after")
    def check_onboarding_completes(self) -> Self:
        actions = {reply.action for step in self.steps for reply in step.list_replies()}
        if self.id == "onboarding" and CoachAction.COMPLETE_ONBOARDING not in actions:
            raise ValueError("script 'onboarding' has no reply with action 'completeOnboarding'")
        return self


def find_reference_faults(steps: list[CoachStep]) -> Iterator[str]:
    step_id_counts = Counter(step.id for step in steps)
    input_step_ids = {step.id for step in steps if step.input}
    placeholders = {f"fact.{fact}" for fact in CoachFact}
    placeholders |= {f"answer.{step_id}" for step_id in input_step_ids}

    for step_id, count in step_id_counts.items():
        if count > 1:
            yield f"duplicate step id '{step_id}'"
    for step in steps:
        for successor_id in step.list_successor_ids():
            if successor_id not in step_id_counts:
                yield f"step '{step.id}' refers to missing step '{successor_id}'"
        for condition in step.list_conditions():
            if condition.answer and condition.answer not in input_step_ids:
                yield f"step '{step.id}' tests unknown answer '{condition.answer}'"
        for placeholder in step.text.list_placeholders() if step.text else []:
            if placeholder not in placeholders:
                yield f"step '{step.id}' has unknown placeholder '{placeholder}'"


def find_graph_faults(steps: list[CoachStep]) -> Iterator[str]:
    automatic_edges = {step.id: step.list_successor_ids() for step in steps if not step.input}
    try:
        TopologicalSorter(automatic_edges).prepare()
    except CycleError as error:
        yield f"loop without an input: {' -> '.join(reversed(error.args[1]))}"

    reachable_ids = find_reachable_ids(steps)
    for step in steps:
        if step.id not in reachable_ids:
            yield f"step '{step.id}' is unreachable"
        for action in sorted({reply.action for reply in step.list_replies() if reply.action}):
            for answer_id in REQUIRED_ANSWERS.get(action, ()):
                unanswered_ids = find_reachable_ids(steps, blocking_input_id=answer_id)
                # A reply's action can read the reply's own value.
                if step.id in unanswered_ids - {answer_id}:
                    yield f"step '{step.id}' can run '{action}' without answer '{answer_id}'"


def find_reachable_ids(steps: list[CoachStep], blocking_input_id: str | None = None) -> set[str]:
    """Return the step ids that are reachable without answering step `blocking_input_id`."""
    steps_by_id = {step.id: step for step in steps}
    reachable_ids: set[str] = set()
    pending_ids = [steps[0].id]
    while pending_ids:
        step = steps_by_id[pending_ids.pop()]
        if step.id not in reachable_ids:
            reachable_ids.add(step.id)
            if not (step.input and step.id == blocking_input_id):
                pending_ids.extend(step.list_successor_ids())
    return reachable_ids
