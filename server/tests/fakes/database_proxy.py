import asyncio
from contextlib import suppress

import psycopg
from sqlalchemy import URL


class DatabaseProxy:
    """A loopback TCP proxy to the test database, which can drop every connection and return."""

    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            info = connection.info
            self._host, self._port = info.host, info.port
            self._url = URL.create(
                "postgresql", info.user, info.password or None, "127.0.0.1", 0, info.dbname
            )
        self._writers = set()

    @property
    def database_url(self):
        return self._url.render_as_string(hide_password=False)

    async def start(self):
        self._server = await asyncio.start_server(
            self._relay_connection, "127.0.0.1", self._url.port
        )
        self._url = self._url.set(port=self._server.sockets[0].getsockname()[1])

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _open_connection(self):
        if self._host.startswith("/"):
            return await asyncio.open_unix_connection(f"{self._host}/.s.PGSQL.{self._port}")
        return await asyncio.open_connection(self._host, self._port)

    async def _relay_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        database_reader, database_writer = await self._open_connection()
        await asyncio.gather(
            copy_stream(client_reader, database_writer), copy_stream(database_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65_536):
            writer.write(chunk)
            await writer.drain()
    writer.close()
