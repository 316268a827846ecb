from datetime import timedelta

from flask import Blueprint, current_app, request

from timecard.api.openapi import declare_response
from timecard.auth import operations
from timecard.auth.guards import get_current_admin, refresh_token_required
from timecard.auth.rate_limits import LOGIN_EMAIL_LIMIT, RateLimit
from timecard.auth.schemas import AccessTokenResponse, LoginRequest, SessionResponse, SignupRequest
from timecard.auth.tokens import create_token
from timecard.database import db
from timecard.errors import ApiError

blueprint = Blueprint("auth", __name__, url_prefix="/auth")

SIGNUP_LIMIT = RateLimit("Sign-up per address", 20, timedelta(hours=1))
LOGIN_ADDRESS_LIMIT = RateLimit("Sign-in per address", 50, timedelta(minutes=15))


@blueprint.post("/signup")
@declare_response(201, SessionResponse)
def post_signup(json: SignupRequest) -> SessionResponse:
    """Create an organization with its owner and first site."""
    if not current_app.config["SIGNUP_ENABLED"]:
        raise ApiError(403, "signup_disabled", "SIGNUP_ENABLED is false on this server")
    SIGNUP_LIMIT.count_attempt(request.remote_addr)
    session = operations.create_session(operations.create_owner_and_organization(json))
    db.session.commit()
    return session


@blueprint.post("/login")
@declare_response(200, SessionResponse)
def post_login(json: LoginRequest) -> SessionResponse:
    LOGIN_ADDRESS_LIMIT.count_attempt(request.remote_addr)
    LOGIN_EMAIL_LIMIT.count_attempt(json.email)
    session = operations.create_session(operations.verify_credentials(json.email, json.password))
    LOGIN_ADDRESS_LIMIT.discount_attempt(request.remote_addr)
    LOGIN_EMAIL_LIMIT.discount_attempt(json.email)
    db.session.commit()
    return session


@blueprint.post("/refresh")
@refresh_token_required
@declare_response(200, AccessTokenResponse)
def post_refresh() -> AccessTokenResponse:
    return AccessTokenResponse(access_token=create_token("admin", get_current_admin().session_id))


@blueprint.post("/logout")
@refresh_token_required
@declare_response(204)
def post_logout() -> None:
    """Revoke the session's refresh token and access tokens."""
    admin = get_current_admin()
    operations.revoke_session(admin.org_id, admin.session_id)
    db.session.commit()
