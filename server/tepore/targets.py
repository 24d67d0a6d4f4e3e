from enum import StrEnum


class TargetType(StrEnum):
    DEVICE = "device"
    ZONE = "zone"
    INSTALLATION = "installation"
