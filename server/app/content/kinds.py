"""The kinds of content. Each has a table, a directory of shipped files and a format."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, Protocol, TypeVar

from pydantic import TypeAdapter

from app.content.item_schema import ContentItem
from app.content.models import CoachScriptRow, ContentItemRow, ContentRow, RecommendationRuleRow
from app.content.rule_schema import RecommendationRule
from app.content.script_schema import CoachScript
from app.settings import SERVER_DIRECTORY

CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"


class ContentDocument(Protocol):
    id: str


DocumentT = TypeVar("DocumentT", bound=ContentDocument)


@dataclass
class ContentKind(Generic[DocumentT]):
    row_type: type[ContentRow]
    directory_name: str
    adapter: TypeAdapter[DocumentT]

    @cached_property
    def shipped_documents(self) -> dict[str, DocumentT]:
        paths = sorted((CONTENT_DIRECTORY / self.directory_name).glob("*.json"))
        documents = (self.adapter.validate_json(path.read_bytes()) for path in paths)
        return {document.id: document for document in documents}


SCRIPTS = ContentKind(CoachScriptRow, "scripts", TypeAdapter(CoachScript))
ITEMS = ContentKind[ContentItem](ContentItemRow, "items", TypeAdapter(ContentItem))
RULES = ContentKind(RecommendationRuleRow, "rules", TypeAdapter(RecommendationRule))

CONTENT_KINDS: tuple[ContentKind[Any], ...] = (SCRIPTS, ITEMS, RULES)
