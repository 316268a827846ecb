"""The limits of an import file, and the error that refuses a whole file."""

from timecard.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_ROW_NUMBER = 20


class InvalidFileError(ApiError):
    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(422, code, message)
        self.details = details


class TooManyRowsError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "import_too_many_rows", f"file has more than {MAX_ROW_COUNT} rows")


class FileTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file exceeds {MAX_FILE_BYTES} bytes, or {MAX_UNPACKED_BYTES} when unpacked"
        super().__init__(413, "import_too_large", message)
