from sqlalchemy import select

from tepore.database import begin_transaction
from tepore.statistics.models import EnergySeries
from tepore.statistics.rollup import list_stale_series, rebuild_rollup
from tepore.statistics.series import purge_series
from tepore.worker import celery_app

REBUILD_BATCH_SIZE = 20


@celery_app.task
def rebuild_stale_rollups() -> None:
    """Rebuild the rollups that a change of time zone has invalidated, one series a transaction."""
    with begin_transaction() as session:
        stale_series = list_stale_series(session, limit=REBUILD_BATCH_SIZE)
    for series_id, time_zone_name in stale_series:
        with begin_transaction() as session:
            series = session.get(EnergySeries, series_id, with_for_update=True)
            # An overlapping run may have rebuilt the series already.
            if series and series.rollup_time_zone != time_zone_name:
                series.rollup_time_zone = time_zone_name
                rebuild_rollup(session, series)
    if len(stale_series) == REBUILD_BATCH_SIZE:
        # The next batch is a new task, so that queued mail does not wait for a whole hotel.
        rebuild_stale_rollups.delay()


@celery_app.task
def purge_orphaned_series() -> None:
    """Delete the series whose device and installation are both deleted, since no request can read them."""
    with begin_transaction() as session:
        series_ids = session.scalars(select(EnergySeries.id).filter_by(device_id=None, installation_id=None)).all()
    purge_series(series_ids)
