from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.fields import Text
from app.schemas import ApiModel

# EmailStr strips surrounding spaces and lowercases only the domain.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[Text, Field(min_length=10, max_length=128, repr=False)]
CurrentPassword = Annotated[Text, Field(max_length=128, repr=False)]


class Language(StrEnum):
    EN = "en"
    DE = "de"


class RegisterRequest(ApiModel):
    insurance_number: str = Field(max_length=40, repr=False)
    date_of_birth: date
    email: Email
    password: NewPassword
    consent_version: Annotated[Text, Field(min_length=1, max_length=50)]


class LoginRequest(ApiModel):
    email: Email
    password: CurrentPassword


class ResetRequest(ApiModel):
    email: Email
    language: Language


class ResetConfirmRequest(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$", repr=False)
    password: NewPassword


class UserResponse(ApiModel):
    id: UUID
    email: str
    date_of_birth: date


class AuthResponse(ApiModel):
    token: str
    user: UserResponse
