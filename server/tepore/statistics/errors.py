from tepore.errors import ApiError


class StatisticsRebuildingError(ApiError):
    status_code = 503
    code = "statistics_rebuilding"
    message = "Statistics are being recalculated for the new time zone. Try again in a few minutes."
