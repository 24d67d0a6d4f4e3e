"""Imports every feature's models, so that `metadata` holds all tables."""

import tepore.accounts.models
import tepore.alerts.models
import tepore.auth.models
import tepore.commands.models
import tepore.devices.models
import tepore.environments.models
import tepore.installations.models
import tepore.mail.models
import tepore.pairings.models
import tepore.schedules.models
import tepore.statistics.models
import tepore.warranties.models
import tepore.zones.models  # noqa: F401
from tepore.database import Base

metadata = Base.metadata
