"""Limits on the routes that take a password or send mail."""

import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import Request
from limits import RateLimitItem, parse
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from tepore.auth.tokens import hash_secret
from tepore.client_address import get_client_address
from tepore.errors import RateLimitedError
from tepore.settings import settings

logger = logging.getLogger(__name__)

PASSWORD_ATTEMPT_LIMIT = parse("20 per 10 minutes")
RESET_MAIL_LIMIT = parse("5 per 15 minutes")


def create_limiters(redis_url: str | None) -> list[FixedWindowRateLimiter]:
    """All processes share the counters in Redis. Each also counts in memory, which outlasts a Redis outage."""
    memory_limiter = FixedWindowRateLimiter(MemoryStorage())
    if redis_url is None:
        return [memory_limiter]
    redis_storage = storage_from_string(redis_url, socket_connect_timeout=1, socket_timeout=1)
    return [FixedWindowRateLimiter(redis_storage), memory_limiter]


_limiters = create_limiters(settings.redis_url)


def limit_client_requests(request: Request) -> None:
    """Count a request against AUTH_RATE_LIMIT, which applies to each route and client address."""
    _count_attempt(parse(settings.auth_rate_limit), _build_key(request.url.path, get_client_address(request)))


def limit_reset_mails(email: str) -> None:
    _count_attempt(RESET_MAIL_LIMIT, _build_key(email))


@contextmanager
def limit_password_attempts(email: str, client_address: str) -> Iterator[None]:
    """Count a password check. A block that does not raise resets the counter, so only failures add up."""
    key = _build_key(email, client_address)
    _count_attempt(PASSWORD_ATTEMPT_LIMIT, key)
    yield
    for limiter in _limiters:
        with _tolerate_redis_outage():
            limiter.clear(PASSWORD_ATTEMPT_LIMIT, key)


def _build_key(*identifiers: str) -> str:
    # Hashed, so that Redis holds no e-mail or IP address.
    return hash_secret(" ".join(identifiers))


def _count_attempt(limit: RateLimitItem, key: str) -> None:
    for limiter in _limiters:
        with _tolerate_redis_outage():
            if not limiter.hit(limit, key):
                reset_time = limiter.get_window_stats(limit, key).reset_time
                raise RateLimitedError(retry_after_seconds=math.ceil(reset_time - time.time()))


@contextmanager
def _tolerate_redis_outage() -> Iterator[None]:
    try:
        yield
    except RedisError as error:
        logger.warning("Redis is unavailable, so rate limits apply to each process separately: %s", error)
