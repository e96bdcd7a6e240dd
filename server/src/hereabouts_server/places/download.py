"""Downloads an extract over HTTP."""

from collections.abc import Callable
from pathlib import Path

import httpx

from hereabouts_server.places.errors import StoreImportError

DOWNLOAD_TIMEOUT_SECONDS = 60


def download_extract(
    url: str, output_path: Path, report_progress: Callable[[int, int | None], None]
) -> None:
    """Write the body of `url` to `output_path`.

    `report_progress` receives the number of bytes downloaded, and the total if it is known.

    Raises:
        StoreImportError: The request failed, or the body is shorter than its declared length.
    """
    try:
        with httpx.stream(
            "GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_SECONDS
        ) as response:
            if not response.is_success:
                status = f"{response.status_code} {response.reason_phrase}"
                raise StoreImportError(f"the download failed with HTTP {status}.")
            total_bytes = int(response.headers.get("Content-Length", 0)) or None
            with output_path.open("wb") as output_file:
                for chunk in response.iter_bytes():
                    output_file.write(chunk)
                    report_progress(response.num_bytes_downloaded, total_bytes)
    except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
        raise StoreImportError(f"the download failed ({error}).") from error
