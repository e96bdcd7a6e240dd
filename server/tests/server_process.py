"""Runs the installed command as a child process."""

import os
import re
import subprocess
import sys
import time
from pathlib import Path

EXECUTABLE = Path(sys.executable).with_name("hereabouts-server")
TIMEOUT_SECONDS = 60


def wait_until(get_result, timeout=TIMEOUT_SECONDS):
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} stayed falsy for {timeout} s")
        time.sleep(0.02)
    return result


class ServerProcess:
    def __init__(self, environment, log_path, executable):
        self.log_path = log_path
        self.url = None
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                [executable, "serve", "--port", "0"],
                env={**os.environ, **environment},
                cwd=log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_until_listening(self):
        self.url = wait_until(self._find_url)

    def read_log(self):
        return self.log_path.read_text()

    def read_resident_bytes(self):
        return (
            int(subprocess.check_output(["ps", "-o", "rss=", "-p", str(self.process.pid)])) * 1024
        )

    def stop(self):
        """Send SIGTERM and wait for the exit."""
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def _find_url(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"the server exited before listening:\n{self.read_log()}")
        match = re.search(r"running on (http://\S+) ", self.read_log())
        return match and match[1]
