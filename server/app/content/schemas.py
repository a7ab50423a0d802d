from app.content.script_schema import CoachScript
from app.schemas import ApiModel


class ContentResponse(ApiModel):
    scripts: list[CoachScript]
