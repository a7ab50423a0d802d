"""Column types for the `sa_type` argument of SQLModel's Field.

They are typed as Any because that argument accepts instances but is annotated as a class.
"""

from typing import Any

from sqlalchemy import DateTime, String
from sqlalchemy.dialects.postgresql import JSONB

TIMESTAMP: Any = DateTime(timezone=True)
DOCUMENT: Any = JSONB(none_as_null=True)
# Enums are stored as text, so a new member needs no migration.
TEXT: Any = String()
