from tepore.database import begin_transaction
from tepore.statistics.rollup import list_stale_series, rebuild_rollup
from tepore.worker import celery_app


@celery_app.task
def rebuild_stale_rollups() -> None:
    """Rebuild the rollups that a change of time zone has invalidated, one series a transaction."""
    with begin_transaction() as session:
        stale_series = list_stale_series(session)
    for series_id, time_zone_name in stale_series:
        with begin_transaction() as session:
            rebuild_rollup(session, series_id, time_zone_name)
