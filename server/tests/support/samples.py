from datetime import datetime, timedelta


def build_samples(first_start, sample_count=1, kwh=0.25, temp_c=20):
    """Build consecutive 15-minute samples from the ISO instant `first_start`. The default energy is 1 kW."""
    starts = [datetime.fromisoformat(first_start) + index * timedelta(minutes=15) for index in range(sample_count)]
    return [{"periodStart": start.isoformat(), "kWh": kwh, "avgTempC": temp_c} for start in starts]
