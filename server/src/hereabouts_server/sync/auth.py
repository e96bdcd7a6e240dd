"""Identifies a list by its bearer token. The token is hashed here and goes no further."""

import hashlib
import re
from typing import Annotated

from fastapi import Depends, HTTPException, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase

AUTHORIZATION_PATTERN = re.compile(r"bearer +([0-9a-f]{64})")


class SyncTokenScheme(SecurityBase):
    """One dependency for the rate limit and the token: FastAPI's cost is per dependency."""

    scheme_name = "SyncToken"
    model = HTTPBearer(
        description="64 hexadecimal characters, derived on the device from the sync key."
    )

    async def __call__(self, request: Request) -> bytes:
        """Count the request against the sync rate limit, and return the SHA-256 of its token."""
        request.app.state.sync_limiter.enforce_limit(request)
        match = AUTHORIZATION_PATTERN.fullmatch(request.headers.get("Authorization", "").lower())
        if match is None:
            raise HTTPException(
                401,
                "Expected the header 'Authorization: Bearer' with 64 hexadecimal characters.",
                headers={"WWW-Authenticate": "Bearer"},
            )
        return hashlib.sha256(match[1].encode()).digest()


TokenHash = Annotated[bytes, Depends(SyncTokenScheme())]
