from flask import Flask, Request, Response
from flask.sessions import SessionInterface, SessionMixin


class NoCookieSessionInterface(SessionInterface):
    """The API uses bearer tokens. Flask's default builds a cookie signer for every request."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None

    def save_session(self, app: Flask, session: SessionMixin, response: Response) -> None:
        return None
