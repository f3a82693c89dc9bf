import socket
import ssl
from datetime import UTC, datetime
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from dev.live_server import find_free_port
from renokira.auth.smtp_mailer import SmtpMailer
from renokira.errors import UnavailableError
from tests.fixtures.smtp import run_smtp_server

MESSAGE = {"recipient": "mei@example.com", "subject": "Your code", "text": "装修 246810\n"}


@pytest.fixture
def create_mailer(settings):
    def create_smtp_mailer(port, security="none", password=None, **options):
        update = {"smtp_port": port, "smtp_security": security}
        if password:
            update |= {"smtp_username": "renokira", "smtp_password": SecretStr(password)}
        return SmtpMailer(settings.model_copy(update=update), **options)

    return create_smtp_mailer


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context with a self-signed certificate that the mailer's process trusts."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=loopback")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path = tmp_path / "loopback.pem"
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(path)
    return context


@pytest.fixture
def authenticating_server(tls_context):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"renokira", b"correct"), handled=False)

    with run_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=check_credentials
    ) as server:
        yield server


async def test_message_arrives_intact(create_mailer):
    with run_smtp_server() as server:
        await create_mailer(server.port).send_message(**MESSAGE)

    [message] = server.handler.messages
    assert (message["From"], message["To"], message["Subject"], message.get_content().strip()) == (
        "RenoKira <no-reply@example.com>",
        "mei@example.com",
        "Your code",
        "装修 246810",
    )


async def test_starttls_delivers_with_a_password(create_mailer, authenticating_server):
    await create_mailer(authenticating_server.port, "starttls", "correct").send_message(**MESSAGE)

    assert len(authenticating_server.handler.messages) == 1


async def test_implicit_tls_delivers(create_mailer, tls_context):
    with run_smtp_server(ssl_context=tls_context) as server:
        await create_mailer(server.port, "tls").send_message(**MESSAGE)

    assert len(server.handler.messages) == 1


async def test_wrong_password_is_unavailable(create_mailer, authenticating_server):
    with pytest.raises(UnavailableError):
        await create_mailer(authenticating_server.port, "starttls", "wrong").send_message(**MESSAGE)


async def test_starttls_does_not_fall_back_to_plain_text(create_mailer):
    with run_smtp_server() as server, pytest.raises(UnavailableError):
        await create_mailer(server.port, "starttls").send_message(**MESSAGE)


async def test_refused_connection_is_unavailable(create_mailer):
    with pytest.raises(UnavailableError):
        await create_mailer(find_free_port()).send_message(**MESSAGE)


async def test_server_that_never_answers_is_unavailable(create_mailer):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailer = create_mailer(listener.getsockname()[1], timeout_seconds=0.05)

        with pytest.raises(UnavailableError):
            await mailer.send_message(**MESSAGE)
