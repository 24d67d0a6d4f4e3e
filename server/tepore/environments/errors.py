from tepore.errors import ApiError


class EnvironmentLimitReachedError(ApiError):
    status_code = 409
    code = "environment_limit_reached"
    message = "An installation can have up to {limit} environments. Delete one to add another."


class EnvironmentZoneUnknownError(ApiError):
    status_code = 404
    code = "environment_zone_unknown"
    message = "One of the zones is not in this installation."
