from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from renokira.schemas import Schema, ShortText


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeSubmission(Schema):
    email: EmailAddress
    code: Annotated[ShortText, AfterValidator(remove_whitespace)]


class Account(Schema):
    id: UUID
    email: str
    created_at: datetime


class SignInResult(Schema):
    token: str
    user: Account
