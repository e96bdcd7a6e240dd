"""Rate limits per client address, counted in the memory of one process."""

import ipaddress
import math
import threading
import time
from collections import Counter
from collections.abc import Callable

import limits
from fastapi import HTTPException, Request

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
    """A fixed window that all clients share, so that one step forgets every address.

    The memory storage of `limits` instead scans all of its keys up to 100 times a second.
    """

    def __init__(self, rate: str, subject: str, clock: Callable[[], float] = time.monotonic):
        self._limit = limits.parse(rate)
        self._subject = subject
        self._clock = clock
        self._window_end = -math.inf
        self._count_by_client: Counter[str] = Counter()
        self._lock = threading.Lock()

    def count_request(self, request: Request) -> bool:
        """Count `request`, and return whether its client is within the limit."""
        client_key = get_client_key(request)
        with self._lock:
            if self._clock() >= self._window_end:
                self._window_end = self._clock() + self._limit.get_expiry()
                self._count_by_client.clear()
            self._count_by_client[client_key] += 1
            return self._count_by_client[client_key] <= self._limit.amount

    def enforce_limit(self, request: Request) -> None:
        if not self.count_request(request):
            raise self.build_error()

    def build_error(self) -> HTTPException:
        retry_after = max(1, math.ceil(self._window_end - self._clock()))
        return HTTPException(
            429,
            f"Too many {self._subject}: the limit is {self._limit}.",
            headers={"Retry-After": str(retry_after), **NO_STORE},
        )
