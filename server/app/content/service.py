import logging
from datetime import UTC, datetime
from functools import cache

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.content.models import CoachScriptRow
from app.content.schemas import ContentResponse
from app.content.script_schema import CoachScript
from app.settings import SERVER_DIRECTORY

SCRIPT_DIRECTORY = SERVER_DIRECTORY / "content" / "scripts"

logger = logging.getLogger(__name__)


@cache
def read_shipped_scripts() -> dict[str, CoachScript]:
    paths = sorted(SCRIPT_DIRECTORY.glob("*.json"))
    scripts = (CoachScript.model_validate_json(path.read_bytes()) for path in paths)
    return {script.id: script for script in scripts}


def load_shipped_content(session: Session) -> int:
    """Add missing rows, update unedited ones, and return how many were written."""
    row_count = 0
    for script in read_shipped_scripts().values():
        body = script.model_dump(mode="json", exclude_unset=True)
        statement = (
            insert(CoachScriptRow)
            .values(id=script.id, body=body, shipped_body=body, published_at=datetime.now(UTC))
            .on_conflict_do_update(
                index_elements=["id"],
                set_={"body": body, "shipped_body": body},
                where=(col(CoachScriptRow.body) == col(CoachScriptRow.shipped_body))
                & (col(CoachScriptRow.body) != body),
            )
            .returning(col(CoachScriptRow.id))
        )
        row_count += len(session.exec(statement).all())
    return row_count


def read_published_content(session: Session) -> ContentResponse:
    rows = session.exec(
        select(CoachScriptRow.id, CoachScriptRow.body)
        .where(col(CoachScriptRow.published_at).is_not(None))
        .order_by(CoachScriptRow.id)
    )
    scripts = (parse_script(row_id, body) for row_id, body in rows)
    return ContentResponse(scripts=[script for script in scripts if script is not None])


def parse_script(row_id: str, body: object) -> CoachScript | None:
    """Return the script in `body`, or the shipped one with `row_id` if `body` is invalid."""
    try:
        script = CoachScript.model_validate(body)
    except ValidationError as error:
        cause = error.json(include_input=False, include_url=False, include_context=False)
    else:
        if script.id == row_id:
            return script
        cause = "body.id differs from the row's id"
    logger.error("coach_scripts row %r is invalid: %s", row_id, cause)
    return read_shipped_scripts().get(row_id)
