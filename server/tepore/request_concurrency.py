"""Bounds the HTTP requests that use the database at once. The others wait in arrival order."""

from collections.abc import AsyncIterator
from weakref import WeakValueDictionary

from anyio import Semaphore
from fastapi import Request

from tepore.client_address import get_client_address

# A request keeps its connection while it waits for the next thread. Without this limit, a burst could
# block every thread on the connection pool, and no request that holds a connection could finish.
MAX_CONCURRENT_REQUESTS = 20
# A flood from one client then leaves most of that capacity to the others.
MAX_CONCURRENT_REQUESTS_PER_CLIENT = 5

_process_semaphore = Semaphore(MAX_CONCURRENT_REQUESTS)
_client_semaphores: WeakValueDictionary[str, Semaphore] = WeakValueDictionary()


async def limit_request_concurrency(request: Request) -> AsyncIterator[None]:
    client_key = request.headers.get("Authorization") or get_client_address(request)
    client_semaphore = _client_semaphores.setdefault(client_key, Semaphore(MAX_CONCURRENT_REQUESTS_PER_CLIENT))
    async with client_semaphore, _process_semaphore:
        yield
