from tepore.errors import ApiError


class ScheduleRequiredError(ApiError):
    status_code = 409
    code = "schedule_required"
    message = "There is no other schedule to follow. You can change this one, but not remove it."
