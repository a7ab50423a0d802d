from datetime import date

from sqlmodel import Field, SQLModel


class Member(SQLModel, table=True):
    """An insured person who may register."""

    __tablename__ = "members"

    insurance_number_hash: bytes = Field(primary_key=True)
    date_of_birth: date
