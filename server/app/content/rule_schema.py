"""The format of a recommendation rule, and the checks that a rule passes before it is served."""

from enum import StrEnum
from typing import Annotated, Self

from annotated_types import Interval, MinLen
from pydantic import Field, model_validator

from app.content.common_schema import (
    CoachOperator,
    CoachText,
    ContentModel,
    Identifier,
    ScriptValue,
)

# The app reads stored responses this far back.
MAX_COOLDOWN_DAYS = 90


class RuleAction(StrEnum):
    ADD_GOAL = "addGoal"
    OPEN_BLOOD_PRESSURE_DIARY = "openBloodPressureDiary"
    OPEN_GLUCOSE_DIARY = "openGlucoseDiary"
    OPEN_LESSON = "openLesson"
    OPEN_MEDICATION_DIARY = "openMedicationDiary"
    OPEN_PLAN = "openPlan"
    OPEN_REMINDERS = "openReminders"
    OPEN_REPORT = "openReport"
    OPEN_SLEEP_DIARY = "openSleepDiary"
    OPEN_SLEEP_THERAPY = "openSleepTherapy"
    OPEN_WEEK = "openWeek"
    START_MEASUREMENT = "startMeasurement"
    START_WEEK = "startWeek"


class RuleFact(StrEnum):
    ACHIEVED_GOAL_COUNT = "achievedGoalCount"
    ACTIVE_GOAL_COUNT = "activeGoalCount"
    ADHERENCE_PERCENT = "adherencePercent"
    AFTER_MEAL_AVERAGE_MMOL = "afterMealAverageMmol"
    AFTER_MEAL_ENTRY_COUNT = "afterMealEntryCount"
    AVERAGE_PRESSURE = "averagePressure"
    AVERAGE_STEP_COUNT = "averageStepCount"
    DAYS_SINCE_LAST_SESSION = "daysSinceLastSession"
    DOSE_COUNT = "doseCount"
    DOSE_DAY_COUNT = "doseDayCount"
    EVENING_AVERAGE = "eveningAverage"
    FASTING_AVERAGE_MMOL = "fastingAverageMmol"
    FASTING_ENTRY_COUNT = "fastingEntryCount"
    GLUCOSE_DAY_COUNT = "glucoseDayCount"
    GLUCOSE_LOWER_LIMIT_MMOL = "glucoseLowerLimitMmol"
    GLUCOSE_UPPER_LIMIT_MMOL = "glucoseUpperLimitMmol"
    HAS_RECENT_THERAPY = "hasRecentTherapy"
    HAS_RECENT_WEEK = "hasRecentWeek"
    HIGH_GLUCOSE_PERCENT = "highGlucosePercent"
    HIGH_SESSION_COUNT = "highSessionCount"
    HIGHER_SLOT_SYS = "higherSlotSys"
    IS_AVERAGE_ABOVE_LIMIT = "isAverageAboveLimit"
    IS_WEEK_ACTIVE = "isWeekActive"
    LARGE_SPREAD_PERCENT = "largeSpreadPercent"
    LAST_SESSION_DATE = "lastSessionDate"
    LOW_DAY_COUNT = "lowDayCount"
    LOW_GLUCOSE_DAY_COUNT = "lowGlucoseDayCount"
    MEASURED_DAY_COUNT = "measuredDayCount"
    MISSED_DOSE_PERCENT = "missedDosePercent"
    MISSED_GOAL_COUNT = "missedGoalCount"
    MORNING_AVERAGE = "morningAverage"
    MORNING_SYS_EXCESS = "morningSysExcess"
    OUTSIDE_SLOT_PERCENT = "outsideSlotPercent"
    PREVIOUS_WEEK_AVERAGE = "previousWeekAverage"
    SESSION_COUNT = "sessionCount"
    SINGLE_READING_PERCENT = "singleReadingPercent"
    SKIPPED_DOSE_COUNT = "skippedDoseCount"
    SLEEP_EFFICIENCY_PERCENT = "sleepEfficiencyPercent"
    SLEEP_ENTRY_COUNT = "sleepEntryCount"
    SLEEP_LATENCY_MINUTES = "sleepLatencyMinutes"
    SLEEP_MINUTES = "sleepMinutes"
    SLOT_SESSION_COUNT = "slotSessionCount"
    STEP_DAY_COUNT = "stepDayCount"
    STEP_TARGET = "stepTarget"
    STEP_TARGET_PERCENT = "stepTargetPercent"
    TAKEN_DOSE_COUNT = "takenDoseCount"
    VERY_HIGH_SESSION_COUNT = "veryHighSessionCount"
    WEEK_ADVICE_LEVEL = "weekAdviceLevel"
    WEEK_AGE_DAYS = "weekAgeDays"
    WEEK_AVERAGE = "weekAverage"
    WEEK_END_DATE = "weekEndDate"
    WEEK_SESSION_COUNT = "weekSessionCount"
    WEEK_SYS_CHANGE = "weekSysChange"


class RuleCondition(ContentModel):
    """Compares `fact` to `value`. It is false for a fact without data."""

    fact: RuleFact
    operator: CoachOperator
    value: ScriptValue


class RecommendationRule(ContentModel):
    """A card that is open while all of `when` hold. Texts may contain `{{fact.NAME}}`."""

    id: Identifier
    group: Identifier = Field(description="At most one rule of a group is open at a time.")
    priority: Annotated[int, Interval(ge=0, le=100)] = Field(description="Highest first.")
    cooldown_days: Annotated[int, Interval(ge=1, le=MAX_COOLDOWN_DAYS)] = Field(
        description="After a response, hides this rule and those of its group without a higher "
        "priority."
    )
    when: Annotated[list[RuleCondition], MinLen(1)]
    title: CoachText
    text: CoachText
    reason: CoachText = Field(description='The answer to "Why this?".')
    action: RuleAction
    action_label: CoachText
    item_id: Identifier | None = Field(default=None, description="What `openLesson` opens.")

    @model_validator(mode="after")
    def check_item_id(self) -> Self:
        if (self.action == RuleAction.OPEN_LESSON) != (self.item_id is not None):
            raise ValueError("itemId is required with action 'openLesson', and only with it")
        return self

    @model_validator(mode="after")
    def check_placeholders(self) -> Self:
        known_placeholders = {f"fact.{fact}" for fact in RuleFact}
        for text in (self.title, self.text, self.reason, self.action_label):
            for placeholder in text.list_placeholders():
                if placeholder not in known_placeholders:
                    raise ValueError(f"unknown placeholder '{placeholder}'")
        return self
