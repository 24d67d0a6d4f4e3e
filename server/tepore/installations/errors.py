from tepore.errors import ApiError


class InstallationLimitReachedError(ApiError):
    status_code = 409
    code = "installation_limit_reached"
    message = "An account can have {limit} installations at most."


class UnknownTimeZoneError(ApiError):
    code = "unknown_time_zone"
    message = "This time zone is not known. Choose one from the list."
