"""Finds the faults in the content tables and describes them for editors."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlmodel import Session, select

from app.content.kinds import CONTENT_KINDS, ITEMS, ContentKind

# Keys whose value is the id of a row of content_items, in any kind of content.
ITEM_REFERENCE_KEYS = frozenset({"itemId", "nextItemId"})

MESSAGES_BY_ERROR_TYPE = {
    "missing": "is required but missing",
    "extra_forbidden": "is not a known key; check its spelling",
    "model_type": "must be an object in { }",
    "model_attributes_type": "must be an object in { }",
    "list_type": "must be a list in [ ]",
    "string_type": "must be text in double quotes",
    "union_tag_not_found": "needs the key 'type'",
}


@dataclass(frozen=True)
class ContentFault:
    table_name: str
    row_id: str
    is_published: bool
    description: str

    def __str__(self) -> str:
        status = "published" if self.is_published else "draft"
        return f"{self.table_name}, row '{self.row_id}' ({status}): {self.description}"


def find_content_faults(session: Session) -> Iterator[ContentFault]:
    """Check every row of every kind, drafts included."""
    item_rows = session.exec(select(ITEMS.row_type.id, ITEMS.row_type.published_at))
    is_published_by_item_id = {item_id: bool(published_at) for item_id, published_at in item_rows}
    for kind in CONTENT_KINDS:
        for row in session.exec(select(kind.row_type).order_by(kind.row_type.id)):
            is_published = row.published_at is not None
            descriptions = [
                *find_format_faults(kind, row.id, row.body),
                *find_item_reference_faults(row.body, is_published, is_published_by_item_id),
            ]
            for description in dict.fromkeys(descriptions):
                yield ContentFault(str(row.__tablename__), row.id, is_published, description)


def find_format_faults(kind: ContentKind[Any], row_id: str, body: object) -> Iterator[str]:
    try:
        document = kind.adapter.validate_python(body)
    except ValidationError as error:
        for details in error.errors():
            yield f"{format_location(body, details)}: {describe_error(details)}"
    else:
        if document.id != row_id:
            yield f"body.id: is '{document.id}' but must equal the row's id"


def describe_error(details: ErrorDetails) -> str:
    if details["type"] in ("enum", "literal_error"):
        return f"unknown value {details['input']!r}; use {details['ctx']['expected']}"
    message = details["msg"].removeprefix("Value error, ")
    return MESSAGES_BY_ERROR_TYPE.get(details["type"], message)


def format_location(body: object, details: ErrorDetails) -> str:
    """Return the error's path in `body`, naming a list element by its id if it has one."""
    path, node = "body", body
    for depth, key in enumerate(details["loc"], start=1):
        if isinstance(node, list) and isinstance(key, int):
            node = node[key]
            has_id = isinstance(node, dict) and isinstance(node.get("id"), str)
            path += f"['{node['id']}']" if has_id else f"[{key}]"
        elif isinstance(node, dict) and key in node:
            path, node = f"{path}.{key}", node[key]
        # Any other key that `body` lacks is the tag of a union member.
        elif details["type"] == "missing" and depth == len(details["loc"]):
            path += f".{key}"
    return path


def find_item_reference_faults(
    body: object, is_published: bool, is_published_by_item_id: dict[str, bool]
) -> Iterator[str]:
    for item_id in find_item_references(body):
        if item_id not in is_published_by_item_id:
            yield f"refers to missing item '{item_id}'"
        elif is_published and not is_published_by_item_id[item_id]:
            yield f"refers to item '{item_id}', which is not published"


def find_item_references(node: object) -> Iterator[str]:
    if isinstance(node, list):
        for element in node:
            yield from find_item_references(element)
    elif isinstance(node, dict):
        for key, value in node.items():
            if key in ITEM_REFERENCE_KEYS and isinstance(value, str):
                yield value
            else:
                yield from find_item_references(value)
