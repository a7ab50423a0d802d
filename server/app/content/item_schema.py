"""The format of lessons, quizzes, self-tests and tips."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from annotated_types import Ge, Interval, Len, MinLen
from pydantic import Field, StringConstraints, model_validator

from app.content.common_schema import CoachText, ContentModel, Identifier


class ContentTopic(StrEnum):
    BP = "bp"
    MEASURING = "measuring"
    SUGAR = "sugar"
    SLEEP = "sleep"


class LessonPicture(StrEnum):
    ARTERY = "artery"
    BED = "bed"
    BREATHING = "breathing"
    CHART = "chart"
    CLOCK = "clock"
    CUFF = "cuff"
    DIARY = "diary"
    DOCTOR = "doctor"
    DRINKS = "drinks"
    EMERGENCY = "emergency"
    GLUCOSE_METER = "glucoseMeter"
    HEART = "heart"
    MEDICATION = "medication"
    MONITOR = "monitor"
    NIGHT = "night"
    PLATE = "plate"
    POSTURE = "posture"
    SALT = "salt"
    SUNRISE = "sunrise"
    WALKING = "walking"


class ContentSource(ContentModel):
    """The page that an item's medical statements were checked against."""

    publisher: Annotated[str, Len(1, 100)]
    title: Annotated[str, Len(1, 200)]
    url: Annotated[str, StringConstraints(pattern=r"^https?://\S+$")]


class ItemModel(ContentModel):
    id: Identifier
    topic: ContentTopic
    order: int
    title: CoachText
    sources: Annotated[list[ContentSource], MinLen(1)]


class LessonPage(ContentModel):
    picture: LessonPicture
    heading: CoachText
    text: CoachText = Field(description="Plain text. A blank line separates paragraphs.")


class Lesson(ItemModel):
    type: Literal["lesson"]
    pages: Annotated[list[LessonPage], Len(1, 10)]


class QuizQuestion(ContentModel):
    text: CoachText
    options: Annotated[list[CoachText], Len(2, 4)]
    correct_index: Annotated[int, Ge(0)]
    explanation: CoachText

    @model_validator(mode="after")
    def check_correct_index(self) -> Self:
        if self.correct_index >= len(self.options):
            raise ValueError(f"correctIndex {self.correct_index} is not an index of options")
        return self


class Quiz(ItemModel):
    type: Literal["quiz"]
    questions: Annotated[list[QuizQuestion], Len(1, 20)]


class SelfTestOption(ContentModel):
    label: CoachText
    points: Annotated[int, Interval(ge=0, le=10)]


class SelfTestQuestion(ContentModel):
    text: CoachText
    options: Annotated[list[SelfTestOption], Len(2, 5)]


class SelfTestResult(ContentModel):
    """Applies from `minimumScore` up to the next result's."""

    minimum_score: Annotated[int, Ge(0)]
    title: CoachText
    text: CoachText
    next_step: CoachText
    next_item_id: Identifier = Field(description="The item that the next step opens.")


class SelfTest(ItemModel):
    type: Literal["selftest"]
    introduction: CoachText
    questions: Annotated[list[SelfTestQuestion], Len(1, 20)]
    results: Annotated[list[SelfTestResult], MinLen(1)]

    @model_validator(mode="after")
    def check_result_order(self) -> Self:
        scores = [result.minimum_score for result in self.results]
        if scores[0] != 0 or scores != sorted(set(scores)):
            raise ValueError(f"minimumScore values {scores} must start at 0 and ascend")
        return self


class Tip(ItemModel):
    type: Literal["tip"]
    text: CoachText


ContentItem = Annotated[Lesson | Quiz | SelfTest | Tip, Field(discriminator="type")]
