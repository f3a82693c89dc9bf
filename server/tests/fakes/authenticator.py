import json
from dataclasses import dataclass, field
from hashlib import sha256
from os import urandom

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


@dataclass
class SoftwareAuthenticator:
    """An ES256 WebAuthn authenticator whose sign count stays 0, like a synced passkey's."""

    origin: str
    flags: int = USER_PRESENT | USER_VERIFIED
    credential_id: bytes = field(default_factory=lambda: urandom(16))
    private_key: ec.EllipticCurvePrivateKey = field(
        default_factory=lambda: ec.generate_private_key(ec.SECP256R1())
    )

    def create_credential(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self._encode_header(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._encode_credential(
            clientDataJSON=self._encode_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps(attestation),
        )

    def get_assertion(self, options):
        client_data = self._encode_client_data("webauthn.get", options)
        authenticator_data = self._encode_header(options["rpId"], self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self._encode_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _encode_header(self, rp_id, flags):
        return sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)

    def _encode_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _encode_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


async def build_registration(client, authenticator):
    challenge = (await client.post("/auth/passkeys/register/options")).json()
    credential = authenticator.create_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "name": "iPhone", "credential": credential}


async def register_passkey(client, authenticator):
    registration = await build_registration(client, authenticator)
    return await client.post("/auth/passkeys/register", json=registration)
