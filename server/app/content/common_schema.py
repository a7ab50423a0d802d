"""The parts of the format that scripts, items and rules share."""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import ConfigDict, FiniteFloat, StringConstraints

from app.schemas import ApiModel

PLACEHOLDER_PATTERN = re.compile(r"\{\{(.*?)\}\}")

Identifier = Annotated[str, StringConstraints(pattern=r"^[a-z][A-Za-z0-9]{0,49}$")]
Translation = Annotated[str, StringConstraints(min_length=1, max_length=1000)]
ScriptValue = bool | FiniteFloat | str


class CoachOperator(StrEnum):
    EQUALS = "equals"
    NOT_EQUALS = "notEquals"
    AT_LEAST = "atLeast"
    LESS_THAN = "lessThan"


class ContentModel(ApiModel):
    # A misspelt key would otherwise drop a branch or an action silently.
    model_config = ConfigDict(extra="forbid")


class CoachText(ContentModel):
    """Text in both languages. It may contain `{{fact.NAME}}` and `{{answer.STEP_ID}}`."""

    en: Translation
    de: Translation

    def list_placeholders(self) -> list[str]:
        return PLACEHOLDER_PATTERN.findall(f"{self.en}\n{self.de}")
