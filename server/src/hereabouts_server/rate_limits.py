"""Rate limits per client address, counted in the memory of one process."""

import ipaddress
import math
import time

import limits
from fastapi import HTTPException, Request
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from hereabouts_server.errors import NO_STORE

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which is one subscriber's.

    Uvicorn has already replaced a trusted proxy's address with the one in X-Forwarded-For.
    """
    host = request.client.host if request.client else ""
    if ":" not in host:
        return host
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


class RateLimiter:
    def __init__(self, rate: str, subject: str) -> None:
        self._limit = limits.parse(rate)
        self._subject = subject
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    def consume(self, request: Request) -> None:
        """Count `request`, and raise a 429 if its client is over the limit."""
        client_key = get_client_key(request)
        if self._strategy.hit(self._limit, client_key):
            return
        reset_time = self._strategy.get_window_stats(self._limit, client_key).reset_time
        retry_after = max(1, math.ceil(reset_time - time.time()))
        raise HTTPException(
            429,
            f"Too many {self._subject}: the limit is {self._limit}.",
            headers={"Retry-After": str(retry_after), **NO_STORE},
        )


async def limit_places_requests(request: Request) -> None:
    request.app.state.places_limiter.consume(request)
