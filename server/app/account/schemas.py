from app.auth.schemas import CurrentPassword
from app.schemas import ApiModel


class DeleteAccountRequest(ApiModel):
    password: CurrentPassword
