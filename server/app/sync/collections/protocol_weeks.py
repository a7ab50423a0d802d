from datetime import date

from app.sync.models import SyncRecord, SyncRow


class ProtocolWeek(SyncRecord):
    start_date: date


class ProtocolWeekRow(ProtocolWeek, SyncRow, table=True):
    __tablename__ = "protocol_weeks"
