"""A chat-completions server on loopback that writes scripted bytes."""

import asyncio
import json
import re
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

DONE_FRAME = b"data: [DONE]\n\n"


def encode_frame(payload):
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n".encode()


def encode_delta(finish_reason=None, **delta):
    return encode_frame({"choices": [{"delta": delta, "finish_reason": finish_reason}]})


@dataclass
class ChatCompletionsServer:
    status_code: int = 200
    # Each item is one HTTP chunk.
    chunks: list[bytes] = field(default_factory=list)
    chunk_interval_seconds: float = 0
    # Keeps the connection open after the chunks, until the client closes it.
    should_stall: bool = False
    base_url: str = ""
    requests: list[tuple[str, dict]] = field(default_factory=list)
    request_received: asyncio.Event = field(default_factory=asyncio.Event)
    disconnected: asyncio.Event = field(default_factory=asyncio.Event)

    async def handle_connection(self, reader, writer):
        head = (await reader.readuntil(b"\r\n\r\n")).decode()
        length = int(re.search(r"content-length: (\d+)", head, re.IGNORECASE)[1])
        self.requests.append((head, json.loads(await reader.readexactly(length))))
        self.request_received.set()
        with suppress(ConnectionError, asyncio.CancelledError):
            await self.write_response(writer)
            await reader.read()
        self.disconnected.set()
        writer.close()

    async def write_response(self, writer):
        content_type = "text/event-stream" if self.status_code == 200 else "application/json"
        writer.write(
            f"HTTP/1.1 {self.status_code} -\r\nContent-Type: {content_type}\r\n"
            "Transfer-Encoding: chunked\r\n\r\n".encode()
        )
        for chunk in self.chunks if self.should_stall else [*self.chunks, b""]:
            writer.write(b"%x\r\n%s\r\n" % (len(chunk), chunk))
            await writer.drain()
            await asyncio.sleep(self.chunk_interval_seconds)


@asynccontextmanager
async def start_chat_completions_server():
    server = ChatCompletionsServer()
    listener = await asyncio.start_server(server.handle_connection, "127.0.0.1", 0, backlog=1_000)
    async with listener:
        server.base_url = f"http://127.0.0.1:{listener.sockets[0].getsockname()[1]}/v1"
        yield server
