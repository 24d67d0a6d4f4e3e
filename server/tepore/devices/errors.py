from tepore.errors import ApiError


class DeviceLimitReachedError(ApiError):
    status_code = 409
    code = "device_limit_reached"
    message = "An installation can have {limit} products at most."
