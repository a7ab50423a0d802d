from typing import Literal

from alembic import context
from sqlmodel import AutoString, SQLModel

import app.main  # noqa: F401  # Importing the application registers every table.
from app.database import create_database_engine
from app.settings import DatabaseSettings


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Render SQLModel's string type as SQLAlchemy's, so that revisions do not import SQLModel."""
    return "sa.String()" if kind == "type" and isinstance(item, AutoString) else False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
