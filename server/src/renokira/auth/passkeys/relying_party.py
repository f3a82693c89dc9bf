from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from webauthn.helpers import bytes_to_base64url

from renokira.errors import NotFoundError
from renokira.settings import SettingsDependency


@dataclass(frozen=True)
class RelyingParty:
    id: str
    origins: list[str]


def get_android_origin(fingerprint: str) -> str:
    """Return the origin that Android reports for a colon-separated SHA-256 fingerprint."""
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"


async def get_relying_party(settings: SettingsDependency) -> RelyingParty:
    if settings.passkey_rp_id is None:
        raise NotFoundError("Passkeys are disabled: PASSKEY_RP_ID is not set.")
    ios_origin = f"https://{settings.passkey_rp_id}"
    android_origins = map(get_android_origin, settings.passkey_android_fingerprints)
    return RelyingParty(
        id=settings.passkey_rp_id,
        origins=[ios_origin, *android_origins, *settings.passkey_web_origins],
    )


RelyingPartyDependency = Annotated[RelyingParty, Depends(get_relying_party)]
