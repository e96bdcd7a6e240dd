"""Forwards a loopback port to the test database, so that a test can cut the connection."""

import asyncio
from contextlib import suppress


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


class TcpRelay:
    def __init__(self, target_host, target_port):
        self.port = 0
        self._target = (target_host, target_port)
        self._server = None
        self._writers = []

    async def start(self):
        """Listen, on the previous port if there was one."""
        self._server = await asyncio.start_server(self._forward, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        """Drop every connection and refuse new ones, as a stopped database does."""
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _forward(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )
