"""The week of 15-minute slots, and its stored form of one character a slot."""

from collections.abc import Iterable
from enum import StrEnum

SLOTS_PER_HOUR = 4
DAYS_PER_WEEK = 7
SLOTS_PER_WEEK = DAYS_PER_WEEK * 24 * SLOTS_PER_HOUR

DEFAULT_COMFORT_HOURS = range(7, 23)


class SlotMode(StrEnum):
    COMFORT = "comfort"
    ECO = "eco"
    ANTIFROST = "antifrost"
    OFF = "off"


MODES_BY_INITIAL = {mode.value[0]: mode for mode in SlotMode}


def encode_slots(slots: Iterable[SlotMode]) -> str:
    return "".join(mode.value[0] for mode in slots)


def decode_slots(encoded_slots: str) -> list[SlotMode]:
    return [MODES_BY_INITIAL[initial] for initial in encoded_slots]


def build_default_slots() -> list[SlotMode]:
    day_slots = [
        SlotMode.COMFORT if hour in DEFAULT_COMFORT_HOURS else SlotMode.ECO
        for hour in range(24)
        for _ in range(SLOTS_PER_HOUR)
    ]
    return day_slots * DAYS_PER_WEEK
