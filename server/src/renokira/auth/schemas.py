from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from renokira.schemas import Schema, ShortText


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def normalise_email(email: str) -> str:
    # Mail software decodes "=?utf-8?q?mei?=" to "mei", which would bypass mei's request limit.
    if "=?" in email:
        raise ValueError("must not contain an RFC 2047 encoded word")
    return email.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalise_email)]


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


class DeletionStatus(Schema):
    is_deleted: bool
