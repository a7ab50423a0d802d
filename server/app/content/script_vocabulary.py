"""The closed lists of names that a coach script can use. The app implements each member."""

from enum import StrEnum


class CoachAction(StrEnum):
    ADD_MEDICATION = "addMedication"
    COMPLETE_ONBOARDING = "completeOnboarding"
    OPEN_BLOOD_PRESSURE_DIARY = "openBloodPressureDiary"
    OPEN_EXACT_ALARM_SETTINGS = "openExactAlarmSettings"
    OPEN_GOAL_SUGGESTIONS = "openGoalSuggestions"
    OPEN_LEARN = "openLearn"
    OPEN_MEDICATION_DIARY = "openMedicationDiary"
    OPEN_PLAN = "openPlan"
    OPEN_REPORT = "openReport"
    OPEN_SLEEP_DIARY = "openSleepDiary"
    OPEN_SLEEP_THERAPY = "openSleepTherapy"
    REQUEST_NOTIFICATION_PERMISSION = "requestNotificationPermission"
    SAVE_GOAL_TARGETS = "saveGoalTargets"
    SAVE_MEDICATION_REVIEW = "saveMedicationReview"
    SAVE_SLEEP_ENTRY = "saveSleepEntry"
    START_GOAL_REVIEW = "startGoalReview"
    START_MEASUREMENT = "startMeasurement"
    START_MEDICATION_REVIEW = "startMedicationReview"
    START_PROTOCOL_WEEK = "startProtocolWeek"
    START_SLEEP_CHECK_IN = "startSleepCheckIn"


class CoachFact(StrEnum):
    # Setup
    DOSE_TIME_BEFORE_MEASUREMENT = "doseTimeBeforeMeasurement"
    HAS_DOSE_BEFORE_MEASUREMENT = "hasDoseBeforeMeasurement"
    HAS_MEASUREMENTS = "hasMeasurements"
    HAS_NOTIFICATION_PERMISSION = "hasNotificationPermission"
    IS_EXACT_ALARM_DENIED = "isExactAlarmDenied"
    MEDICATION_COUNT = "medicationCount"
    NEW_WEEK_STARTS_TODAY = "newWeekStartsToday"

    # Protocol week
    CLOSED_WEEK_SESSION_COUNT = "closedWeekSessionCount"
    CLOSED_WEEK_START_DATE = "closedWeekStartDate"
    IS_CLOSED_WEEK_COMPLETED = "isClosedWeekCompleted"
    IS_NEXT_WEEK_DUE = "isNextWeekDue"
    IS_WEEK_ACTIVE = "isWeekActive"
    NEXT_WEEK_OFFER_DATE = "nextWeekOfferDate"

    # Last 7 days
    RECENT_ADHERENCE_PERCENT = "recentAdherencePercent"
    RECENT_CATEGORY = "recentCategory"
    RECENT_DIA = "recentDia"
    RECENT_SESSION_COUNT = "recentSessionCount"
    RECENT_SLEEP_DURATION = "recentSleepDuration"
    RECENT_SLEEP_EFFICIENCY = "recentSleepEfficiency"
    RECENT_SLEEP_ENTRY_COUNT = "recentSleepEntryCount"
    RECENT_SYS = "recentSys"

    # Sleep check-in
    HAS_SLEEP_ENTRY = "hasSleepEntry"
    SLEEP_CONFLICT = "sleepConflict"
    SLEEP_DATE = "sleepDate"
    SLEEP_DATE_TEXT = "sleepDateText"
    SLEEP_UNCOUNTED_MINUTES = "sleepUncountedMinutes"

    # Goal review
    ACTIVE_GOAL_COUNT = "activeGoalCount"
    CAN_EASE_GOAL = "canEaseGoal"
    CAN_RAISE_GOAL = "canRaiseGoal"
    GOAL_CHANGE_COUNT = "goalChangeCount"
    GOAL_CHANGE_SUMMARY = "goalChangeSummary"
    GOAL_ID = "goalId"
    GOAL_TARGET = "goalTarget"
    GOAL_TARGET_VALUE = "goalTargetValue"
    GOAL_WEEK_REFERENCE = "goalWeekReference"
    GOAL_WEEK_START_DATE = "goalWeekStartDate"
    GOAL_WEEK_TEXT = "goalWeekText"
    HAS_UNREVIEWED_GOAL = "hasUnreviewedGoal"
    IS_GOAL_ACHIEVED = "isGoalAchieved"
    IS_GOAL_WEEK_FULL = "isGoalWeekFull"
    ON_TRACK_GOAL_COUNT = "onTrackGoalCount"
    REVIEWABLE_GOAL_COUNT = "reviewableGoalCount"

    # Medication review
    IS_MEDICATION_REVIEW_DUE = "isMedicationReviewDue"
    IS_REVIEW_ON_TARGET = "isReviewOnTarget"
    REVIEW_COMPLETE_DAY_COUNT = "reviewCompleteDayCount"
    REVIEW_PATTERN = "reviewPattern"
    REVIEW_PATTERN_MEDICATION = "reviewPatternMedication"
    REVIEW_PATTERN_WEEKDAY = "reviewPatternWeekday"
    REVIEW_PERCENT = "reviewPercent"
    REVIEW_UNRATED_STRATEGY = "reviewUnratedStrategy"
    REVIEW_WEEK_START_DATE = "reviewWeekStartDate"


class CoachCard(StrEnum):
    GOAL_WEEK = "goalWeek"
    MEDICATION_REVIEW = "medicationReview"
    MEDICATIONS = "medications"
    SLEEP_ENTRY = "sleepEntry"
    WEEK_RESULT = "weekResult"


class CoachIcon(StrEnum):
    ALARM = "alarm"
    GOAL = "goal"
    LEARN = "learn"
    MEASUREMENT = "measurement"
    MEDICATION = "medication"
    PILL_BOX = "pillBox"
    PROGRESS = "progress"
    PROTOCOL_WEEK = "protocolWeek"
    REPORT = "report"
    ROUTINE = "routine"
    SLEEP = "sleep"
