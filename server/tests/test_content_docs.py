import json
import re

from app.content.check import find_format_faults
from app.content.kinds import ITEMS, RULES, SCRIPTS
from app.settings import SERVER_DIRECTORY


def test_documented_examples_are_valid() -> None:
    page = (SERVER_DIRECTORY.parent / "docs" / "content.md").read_text(encoding="utf-8")
    script, rule, item = map(json.loads, re.findall(r"```json\n(.*?)```", page, re.DOTALL))
    assert list(find_format_faults(SCRIPTS, "menu", script)) == []
    assert list(find_format_faults(RULES, "measureAgain", rule)) == []
    assert list(find_format_faults(ITEMS, "stairsTip", item)) == []
