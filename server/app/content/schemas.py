from app.content.item_schema import ContentItem
from app.content.rule_schema import RecommendationRule
from app.content.script_schema import CoachScript
from app.schemas import ApiModel


class ContentResponse(ApiModel):
    scripts: list[CoachScript]
    items: list[ContentItem]
    rules: list[RecommendationRule]
