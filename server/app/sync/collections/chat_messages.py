from enum import StrEnum
from typing import Annotated

from annotated_types import MaxLen
from sqlmodel import Field

from app.columns import DOCUMENT, TEXT
from app.fields import Text
from app.schemas import ApiModel
from app.sync.models import SyncRecord, SyncRow


class ChatSender(StrEnum):
    COACH = "coach"
    USER = "user"


class ChatCard(ApiModel):
    kind: Annotated[Text, MaxLen(50)]
    reference: Annotated[Text, MaxLen(100)]


class ChatMessage(SyncRecord):
    sender: ChatSender = Field(sa_type=TEXT)
    text: Annotated[Text, MaxLen(2000)]
    flow_id: Annotated[Text, MaxLen(100)]
    card: ChatCard | None = Field(sa_type=DOCUMENT)


class ChatMessageRow(ChatMessage, SyncRow, table=True):
    __tablename__ = "chat_messages"
