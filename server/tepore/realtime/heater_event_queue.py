import asyncio
import logging
from contextlib import suppress
from uuid import UUID

from tenacity import before_sleep_log, retry, retry_if_exception_type, wait_exponential

from tepore.clock import get_utc_now
from tepore.database import run_in_transaction
from tepore.devices.heater_events import HeaterEvent, partition_events, process_heater_events
from tepore.devices.schemas import HeaterState
from tepore.errors import DATABASE_OUTAGE_ERRORS

logger = logging.getLogger(__name__)

MAX_QUEUE_SIZE = 20_000
MAX_BATCH_SIZE = 1000
REPORT_DELAY_STEP_COUNT = 4
REPORT_DELAY_STEP_SECONDS = 0.005


class HeaterEventQueue:
    """Commits the events of each heater in arrival order. Those that arrive during a transaction form the next."""

    def __init__(self) -> None:
        # Grouping by device puts a report and its ack in one batch, however many other events arrive between them.
        self._events_by_device_id: dict[UUID, list[HeaterEvent]] = {}
        self._device_ids: asyncio.Queue[UUID] = asyncio.Queue()
        self._capacity = asyncio.Semaphore(MAX_QUEUE_SIZE)
        self._has_urgent_event = asyncio.Event()

    async def put(self, event: HeaterEvent) -> None:
        await self._capacity.acquire()
        if event.device_id not in self._events_by_device_id:
            self._device_ids.put_nowait(event.device_id)
        self._events_by_device_id.setdefault(event.device_id, []).append(event)
        if _is_urgent(event):
            self._has_urgent_event.set()

    async def join(self) -> None:
        await self._device_ids.join()

    async def process_forever(self) -> None:
        deferred_events: list[HeaterEvent] = []
        while True:
            new_events = await self._collect_batch(may_be_empty=bool(deferred_events))
            due_events, early_reports = _split_early_reports(new_events)
            deferred_events = await _process_batch(deferred_events + due_events) + early_reports
            for _ in {event.device_id for event in new_events}:
                self._device_ids.task_done()

    async def _collect_batch(self, *, may_be_empty: bool) -> list[HeaterEvent]:
        first_id = None if may_be_empty else await self._device_ids.get()
        await self._wait_for_urgent_event()
        batch = self._pop_events(first_id) if first_id else []
        while len(batch) < MAX_BATCH_SIZE and not self._device_ids.empty():
            batch += self._pop_events(self._device_ids.get_nowait())
        if self._device_ids.empty():
            self._has_urgent_event.clear()
        return batch

    async def _wait_for_urgent_event(self) -> None:
        """Let routine reports accumulate, because nobody waits for them.

        Each step takes at least one iteration of the event loop. However busy the loop is, it thus reads the ack that
        is buffered behind a report before the delay ends.
        """
        for _ in range(REPORT_DELAY_STEP_COUNT):
            if self._has_urgent_event.is_set():
                return
            with suppress(TimeoutError):
                async with asyncio.timeout(REPORT_DELAY_STEP_SECONDS):
                    await self._has_urgent_event.wait()

    def _pop_events(self, device_id: UUID) -> list[HeaterEvent]:
        events = self._events_by_device_id.pop(device_id)
        for _ in events:
            self._capacity.release()
        return events


def _is_urgent(event: HeaterEvent) -> bool:
    return not isinstance(event.message, HeaterState)


def _split_early_reports(events: list[HeaterEvent]) -> tuple[list[HeaterEvent], list[HeaterEvent]]:
    """Return the events that are due, and the reports whose delay was ended by an urgent event of another heater.

    The ack of such a report may be about to arrive. If both are in the next batch, their device is written once.
    """
    urgent_ids = {event.device_id for event in events if _is_urgent(event)}
    if not urgent_ids:
        return events, []
    return partition_events(events, urgent_ids)


async def _process_batch(batch: list[HeaterEvent]) -> list[HeaterEvent]:
    """Commit `batch` and return its deferred events. A batch that fails is bisected down to the failing device."""
    try:
        return await _commit_batch(batch)
    except Exception:
        device_ids = list({event.device_id for event in batch})
        if len(device_ids) == 1:
            # The heater recovers by itself: it reports again, and unacknowledged commands are resent.
            logger.exception("Dropped %d events of device %s", len(batch), device_ids[0])
            return []
    first_half, second_half = partition_events(batch, set(device_ids[: len(device_ids) // 2]))
    return await _process_batch(first_half) + await _process_batch(second_half)


@retry(
    retry=retry_if_exception_type(DATABASE_OUTAGE_ERRORS),
    wait=wait_exponential(multiplier=0.1, max=2),
    before_sleep=before_sleep_log(logger, logging.WARNING),
)
async def _commit_batch(batch: list[HeaterEvent]) -> list[HeaterEvent]:
    return await run_in_transaction(process_heater_events, batch, get_utc_now())
