from uuid import UUID, uuid4

from sqlalchemy import update
from sqlmodel import Session, select

from app.epoch.models import DatabaseEpoch


def read_epoch(session: Session) -> UUID:
    return session.exec(select(DatabaseEpoch.value)).one()


def rotate_epoch(session: Session) -> UUID:
    """Set a random epoch. A counter would repeat when one backup is restored twice."""
    epoch = uuid4()
    session.exec(update(DatabaseEpoch).values(value=epoch))
    return epoch
