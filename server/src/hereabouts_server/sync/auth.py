"""Identifies a list by its bearer token. The token is hashed here and goes no further."""

import hashlib
import re
from typing import Annotated

from fastapi import Depends, HTTPException, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

TOKEN_PATTERN = re.compile(r"[0-9a-fA-F]{64}")

bearer_scheme = HTTPBearer(
    scheme_name="SyncToken",
    description="64 hexadecimal characters, derived on the device from the sync key.",
    auto_error=False,
)


async def authenticate_request(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> bytes:
    """Count the request against the sync rate limit, and return the SHA-256 of its token."""
    request.app.state.sync_limiter.consume(request)
    if credentials is None or not TOKEN_PATTERN.fullmatch(credentials.credentials):
        raise HTTPException(
            401,
            "Expected the header 'Authorization: Bearer' with 64 hexadecimal characters.",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return hashlib.sha256(credentials.credentials.lower().encode()).digest()


TokenHash = Annotated[bytes, Depends(authenticate_request)]
