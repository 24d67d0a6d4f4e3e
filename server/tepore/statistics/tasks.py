from sqlalchemy import select

from tepore.database import begin_transaction
from tepore.statistics.models import EnergySeries
from tepore.statistics.rollup import list_stale_series, rebuild_rollup
from tepore.statistics.series import purge_series
from tepore.worker import celery_app


@celery_app.task
def rebuild_stale_rollups() -> None:
    """Rebuild the rollups that a change of time zone has invalidated, one series a transaction."""
    with begin_transaction() as session:
        stale_series = list_stale_series(session)
    for series_id, time_zone_name in stale_series:
        with begin_transaction() as session:
            series = session.get(EnergySeries, series_id, with_for_update=True)
            # A run that takes longer than the task's interval overlaps with the next.
            if series and series.rollup_time_zone != time_zone_name:
                series.rollup_time_zone = time_zone_name
                rebuild_rollup(session, series)


@celery_app.task
def purge_orphaned_series() -> None:
    """Delete the series whose device and installation are both deleted, since no request can read them."""
    with begin_transaction() as session:
        series_ids = session.scalars(select(EnergySeries.id).filter_by(device_id=None, installation_id=None)).all()
    purge_series(series_ids)
