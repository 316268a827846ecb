from kombu.transport.sqlalchemy import Transport


class DatabaseTransport(Transport):
    """kombu's transport polls once a second, and passes that option on to create_engine."""

    polling_interval = 0.2
