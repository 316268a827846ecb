"""Exceptions that operations raise and the API returns as {code, message, fieldErrors}."""


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors
        # Further keys of the response body, with JSON values.
        self.details: dict[str, object] = {}


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} {resource_id} does not exist")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message)


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "The database is unavailable; retry the request"
        super().__init__(503, "database_unavailable", message)


class InvalidFieldError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        message = "; ".join(f"{field}: {error}" for field, error in field_errors.items())
        super().__init__(422, "validation_failed", message, field_errors)
