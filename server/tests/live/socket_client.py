"""A blocking Socket.IO client, so that a test can assert the exact order of packets."""

import json

from websocket import create_connection

from benchmarks.harness.processes import HOST, PROXY_HEADERS

TIMEOUT_SECONDS = 30
# Each prefix is an Engine.IO packet type, followed for a message by a Socket.IO packet type.
TRANSPORT_CLOSE, PING, PONG = "1", "2", "3"
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


class SocketClient:
    """refusal_code is the API error code if the server refused auth, otherwise None."""

    def __init__(self, port, auth, headers=PROXY_HEADERS, origin=None):
        self.websocket = create_connection(
            f"ws://{HOST}:{port}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            header=headers,
            # React Native sends the API's own origin.
            origin=origin or f"{headers.get('X-Forwarded-Proto', 'http')}://{HOST}:{port}",
        )
        self.receive_packet()
        self.websocket.send(CONNECT + json.dumps(auth))
        reply = self.receive_packet()
        is_refused = reply.startswith(CONNECT_ERROR)
        self.refusal_code = json.loads(reply[2:])["data"]["code"] if is_refused else None

    def receive_packet(self):
        while (packet := self.websocket.recv()) == PING:
            self.websocket.send(PONG)
        return packet

    def receive_event(self):
        """Return a change's resource, another event's name, "disconnect" or "transport close"."""
        packet = self.receive_packet()
        if not packet.startswith(EVENT):
            return {DISCONNECT: "disconnect", TRANSPORT_CLOSE: "transport close"}[packet]
        name, *arguments = json.loads(packet[2:])
        return arguments[0]["resource"] if name == "change" else name

    def receive_until(self, last_event):
        """Return the events up to and including last_event."""
        events = [self.receive_event()]
        while events[-1] != last_event:
            events.append(self.receive_event())
        return events

    def close(self):
        self.websocket.close()
