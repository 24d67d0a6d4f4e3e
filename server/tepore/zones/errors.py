from tepore.errors import ApiError


class ZoneNameTakenError(ApiError):
    status_code = 409
    code = "zone_name_taken"
    message = "This installation already has a zone named “{name}”."


class ZoneCycleError(ApiError):
    status_code = 409
    code = "zone_cycle"
    message = "A zone cannot be moved into itself or one of its sub-zones."


class ZoneTooDeepError(ApiError):
    status_code = 409
    code = "zone_too_deep"
    message = "Zones can be nested {max_depth} levels deep at most."


class ZoneHasSubZonesError(ApiError):
    status_code = 409
    code = "zone_has_sub_zones"
    message = "This zone has sub-zones. Move or delete them first."


class ZoneLimitReachedError(ApiError):
    status_code = 409
    code = "zone_limit_reached"
    message = "An installation can have {limit} zones at most."
