from tepore.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    message = "The e-mail address or the password is wrong."


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    message = "An account with this e-mail address already exists."


class IncorrectPasswordError(ApiError):
    # Not 401, which would make the app refresh its tokens and retry.
    status_code = 403
    code = "incorrect_password"
    message = "The password is wrong."


class InvalidAuthorizationCodeError(ApiError):
    status_code = 400
    code = "invalid_authorization_code"
    message = "The sign-in has expired. Please try again."
