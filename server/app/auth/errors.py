from app.errors import ApiError


class IdentityMismatchError(ApiError):
    status_code = 422
    code = "identity_mismatch"
    message = "Insurance number and date of birth do not match."


class AlreadyRegisteredError(ApiError):
    status_code = 409
    code = "already_registered"
    message = "The member already has an account."


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    message = "Another account has this email."


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    message = "The email or the password is incorrect."


class InvalidCodeError(ApiError):
    status_code = 422
    code = "invalid_code"
    message = "The code is incorrect, expired or already used."


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"
    message = "The bearer token is missing, invalid, expired or revoked."

    def __init__(self) -> None:
        self.headers = {"WWW-Authenticate": "Bearer"}


class AccountDeletedError(ApiError):
    status_code = 410
    code = "account_deleted"
    message = "The account has been deleted."
