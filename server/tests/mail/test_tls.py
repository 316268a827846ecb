import socket
import ssl
import subprocess
from smtplib import SMTPNotSupportedError, SMTPServerDisconnected

import pytest
from aiosmtpd.smtp import AuthResult

from tests.background_fixtures import run_smtp_server
from timecard.mail.smtp import send_mail


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in key.pem beside it."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        " -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture(params=["starttls", "implicit"])
def tls_server(request, app, monkeypatch, tls_context):
    is_implicit = request.param == "implicit"
    monkeypatch.setitem(app.config, "MAIL_USE_SSL", is_implicit)
    monkeypatch.setitem(app.config, "MAIL_USE_TLS", not is_implicit)
    options = (
        {"ssl_context": tls_context}
        if is_implicit
        else {"tls_context": tls_context, "require_starttls": True}
    )
    with run_smtp_server(app, monkeypatch, **options) as server:
        yield server


@pytest.fixture
def trusted_certificate(monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


def send_test_mail(app):
    with app.app_context():
        send_mail("maya@example.com", "Subject", "Text")


def test_trusted_certificate_is_accepted(app, tls_server, trusted_certificate):
    send_test_mail(app)

    assert len(tls_server.messages) == 1


def test_untrusted_certificate_is_refused(app, tls_server):
    with pytest.raises(ssl.SSLCertVerificationError, match=r"self.signed"):
        send_test_mail(app)


def test_certificate_of_another_host_is_refused(app, monkeypatch, tls_server, trusted_certificate):
    monkeypatch.setitem(app.config, "MAIL_SERVER", "localhost")

    with pytest.raises(ssl.SSLCertVerificationError, match="Hostname mismatch"):
        send_test_mail(app)


def test_server_without_tls_is_refused(app, monkeypatch):
    with run_smtp_server(app, monkeypatch), pytest.raises(SMTPNotSupportedError):
        send_test_mail(app)


def test_credentials_are_sent_after_starttls(app, monkeypatch, tls_context, trusted_certificate):
    monkeypatch.setitem(app.config, "MAIL_USERNAME", "timecard")
    monkeypatch.setitem(app.config, "MAIL_PASSWORD", "secret")
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append((credentials.login, credentials.password, bool(session.ssl)))
        return AuthResult(success=True)

    with run_smtp_server(app, monkeypatch, tls_context=tls_context, authenticator=record_login):
        send_test_mail(app)

    assert logins == [(b"timecard", b"secret", True)]


def test_silent_server_times_out(app, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        monkeypatch.setitem(app.config, "MAIL_SERVER", "127.0.0.1")
        monkeypatch.setitem(app.config, "MAIL_PORT", silent_server.getsockname()[1])
        monkeypatch.setitem(app.config, "MAIL_TIMEOUT_SECONDS", 0.1)

        with pytest.raises(SMTPServerDisconnected, match="timed out"):
            send_test_mail(app)
