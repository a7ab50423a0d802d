import logging
from datetime import UTC, datetime

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.content.kinds import CONTENT_KINDS, ITEMS, RULES, SCRIPTS, ContentKind, DocumentT
from app.content.schemas import ContentResponse

logger = logging.getLogger(__name__)


def load_shipped_content(session: Session) -> int:
    """Add missing rows, update unedited ones, and return how many were written."""
    return sum(load_shipped_documents(session, kind) for kind in CONTENT_KINDS)


def load_shipped_documents(session: Session, kind: ContentKind[DocumentT]) -> int:
    row_type = kind.row_type
    row_count = 0
    for document in kind.shipped_documents.values():
        body = kind.adapter.dump_python(document, mode="json", exclude_unset=True)
        statement = (
            insert(row_type)
            .values(id=document.id, body=body, shipped_body=body, published_at=datetime.now(UTC))
            .on_conflict_do_update(
                index_elements=["id"],
                set_={"body": body, "shipped_body": body},
                where=(col(row_type.body) == col(row_type.shipped_body))
                & (col(row_type.body) != body),
            )
            .returning(col(row_type.id))
        )
        row_count += len(session.exec(statement).all())
    return row_count


def read_published_content(session: Session) -> ContentResponse:
    return ContentResponse(
        scripts=read_published_documents(session, SCRIPTS),
        items=read_published_documents(session, ITEMS),
        rules=read_published_documents(session, RULES),
    )


def read_published_documents(session: Session, kind: ContentKind[DocumentT]) -> list[DocumentT]:
    row_type = kind.row_type
    rows = session.exec(
        select(row_type.id, row_type.body)
        .where(col(row_type.published_at).is_not(None))
        .order_by(row_type.id)
    )
    documents = (parse_document(kind, row_id, body) for row_id, body in rows)
    return [document for document in documents if document is not None]


def parse_document(kind: ContentKind[DocumentT], row_id: str, body: object) -> DocumentT | None:
    """Return the document in `body`, or the shipped one with `row_id` if `body` is invalid."""
    try:
        document = kind.adapter.validate_python(body)
    except ValidationError as error:
        cause = error.json(include_input=False, include_url=False, include_context=False)
    else:
        if document.id == row_id:
            return document
        cause = "body.id differs from the row's id"
    logger.error("%s row %r is invalid: %s", kind.row_type.__tablename__, row_id, cause)
    return kind.shipped_documents.get(row_id)
