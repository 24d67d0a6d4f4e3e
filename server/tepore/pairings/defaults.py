"""What a newly registered device shows until it is renamed and has reported."""

from tepore.accounts.models import Locale
from tepore.commands.heating_settings import SettingValues
from tepore.devices.models import DeviceModel
from tepore.names import MAX_NAME_LENGTH
from tepore.translations import load_translations


def build_default_name(model: DeviceModel, serial: str, locale: Locale) -> str:
    model_name = load_translations(locale)["models"][model]
    max_serial_length = MAX_NAME_LENGTH - len(model_name) - 1
    return f"{model_name} {serial[-max_serial_length:]}"


def build_default_values(model: DeviceModel) -> SettingValues:
    return {
        "tempC": None,
        "powerW": 0,
        "targetC": None,
        "heatingState": "idle",
        "floorTempC": None,
        "windowOpen": False,
        "setpointC": 20,
        "mode": "comfort",
        "brightnessPct": 70,
        "lock": False,
        "hotelMode": False,
        "earlyStart": False,
        "floorProbe": False if model is DeviceModel.THERMOSTAT else None,
        "screenColor": "#FFFFFF",
        "boost": None,
        "holiday": None,
        "openWindowDetection": False,
        "temperatureOffsetC": 0,
    }
