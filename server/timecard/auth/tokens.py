"""Issues and decodes the three kinds of bearer token."""

from datetime import timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID

from flask import current_app
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError

from timecard.errors import UnauthorizedError

TokenKind = Literal["admin", "refresh", "device"]

SESSION_LIFETIME = timedelta(days=30)
TOKEN_LIFETIMES: dict[TokenKind, timedelta | Literal[False]] = {
    "admin": timedelta(minutes=15),
    "refresh": SESSION_LIFETIME,
    # A tablet that was offline for months must still deliver its punches.
    "device": False,
}

DEVICE_TOKEN_CACHE_SIZE = 10_000

jwt_manager = JWTManager()


def create_token(kind: TokenKind, subject_id: UUID) -> str:
    """subject_id is a session id for an admin or refresh token, otherwise a device id."""
    token: str = create_access_token(
        str(subject_id), expires_delta=TOKEN_LIFETIMES[kind], additional_claims={"kind": kind}
    )
    return token


def decode_token_subject(token: str, expected_kind: TokenKind) -> UUID:
    if expected_kind == "device":
        return verify_device_token(token, current_app.config["SECRET_KEY"])
    return verify_token(token, expected_kind)


@lru_cache(maxsize=DEVICE_TOKEN_CACHE_SIZE)
def verify_device_token(token: str, _secret_key: str) -> UUID:
    """A device token never expires, so its signature needs one check for each secret key.

    Only valid tokens are cached. Retirement is checked separately, on every call.
    """
    return verify_token(token, "device")


def verify_token(token: str, expected_kind: TokenKind) -> UUID:
    try:
        claims = decode_token(token)
    except ExpiredSignatureError:
        raise UnauthorizedError("token_expired", "The bearer token has expired") from None
    except (PyJWTError, JWTExtendedException):
        raise UnauthorizedError("token_invalid", "The bearer token is malformed") from None
    if claims["kind"] != expected_kind:
        message = f"The token kind must be {expected_kind}, got {claims['kind']}"
        raise UnauthorizedError("token_invalid", message)
    return UUID(claims["sub"])
