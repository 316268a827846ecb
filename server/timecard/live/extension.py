from flask import Flask, current_app

from timecard.live.changes import Change, change_committed
from timecard.live.publisher import ChangePublisher
from timecard.live.sockets import SocketServer


def register_live_updates(app: Flask) -> None:
    app.extensions["change_publisher"] = ChangePublisher(app.config["SQLALCHEMY_DATABASE_URI"])
    app.extensions["socket_server"] = SocketServer(app)


@change_committed.connect
def publish_change(change: Change) -> None:
    current_app.extensions["change_publisher"].add_changes(change)
