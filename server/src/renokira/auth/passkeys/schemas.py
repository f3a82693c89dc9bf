"""The WebAuthn JSON forms. Binary values are unpadded base64url strings."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from renokira.schemas import Schema, ShortText

Base64Url = Annotated[str, StringConstraints(max_length=16_384, pattern=r"^[A-Za-z0-9_-]*={0,2}$")]


class PasskeyAvailability(Schema):
    is_enabled: bool


class RelyingPartyEntity(Schema):
    id: str
    name: str


class UserEntity(Schema):
    id: str
    name: str
    display_name: str


class CredentialParameters(Schema):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(Schema):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelection(Schema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(Schema):
    challenge: str
    rp: RelyingPartyEntity
    user: UserEntity
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection


class PasskeyRequestOptions(Schema):
    challenge: str
    rp_id: str
    timeout: int
    user_verification: Literal["required"]


class RegistrationChallenge(Schema):
    challenge_id: UUID
    options: PasskeyCreationOptions


class LoginChallenge(Schema):
    challenge_id: UUID
    options: PasskeyRequestOptions


class AttestationResponse(Schema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    attestation_object: Base64Url


class AssertionResponse(Schema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    authenticator_data: Base64Url
    signature: Base64Url


class PasskeyAttestation(Schema):
    id: Base64Url
    response: AttestationResponse


class PasskeyAssertion(Schema):
    id: Base64Url
    response: AssertionResponse


class PasskeyRegistration(Schema):
    challenge_id: UUID
    name: Annotated[ShortText, StringConstraints(min_length=1)]
    credential: PasskeyAttestation


class PasskeyLogin(Schema):
    challenge_id: UUID
    credential: PasskeyAssertion


class PasskeySummary(Schema):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
