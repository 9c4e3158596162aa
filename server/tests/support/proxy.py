"""A TCP proxy on loopback that cuts connections, so that no test has to stop a shared service."""

import asyncio
import math
from collections import Counter
from contextlib import asynccontextmanager, suppress

READ_SIZE_BYTES = 64 * 1024
NO_LIMITS = (math.inf, math.inf)


class TcpProxy:
    """`choose_limits` returns the request and response bytes after which a connection is cut."""

    def __init__(self, open_upstream, choose_limits):
        self.port = None
        self.choose_limits = choose_limits
        self.fault_counts = Counter()
        # While this is cleared, the client does not learn that the upstream side has closed.
        self.may_forward_close = asyncio.Event()
        self.may_forward_close.set()
        self._open_upstream = open_upstream
        self._is_accepting = True
        self._writers = set()

    def start_outage(self):
        self._is_accepting = False
        self.may_forward_close.set()
        for writer in self._writers:
            writer.transport.abort()

    def end_outage(self):
        self._is_accepting = True

    async def _copy_bytes(self, direction, reader, writer, byte_limit):
        byte_count = 0
        with suppress(ConnectionError):
            while chunk := await reader.read(READ_SIZE_BYTES):
                if byte_count + len(chunk) > byte_limit:
                    writer.write(chunk[: byte_limit - byte_count])
                    self.fault_counts[f"{direction}s cut"] += 1
                    return
                byte_count += len(chunk)
                writer.write(chunk)
                await writer.drain()
        if direction == "response" and byte_count == 0:
            self.fault_counts["requests unanswered"] += 1

    async def serve_client(self, client_reader, client_writer):
        writers, tasks = [client_writer], []
        try:
            upstream_reader, upstream_writer = await self._open_upstream()
            writers.append(upstream_writer)
            if not self._is_accepting:
                return
            self._writers.update(writers)
            request_limit, response_limit = self.choose_limits()
            copies = (
                self._copy_bytes("request", client_reader, upstream_writer, request_limit),
                self._copy_bytes("response", upstream_reader, client_writer, response_limit),
            )
            tasks = [asyncio.create_task(copy) for copy in copies]
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            await self.may_forward_close.wait()
        finally:
            for task in tasks:
                task.cancel()
            for writer in writers:
                self._writers.discard(writer)
                writer.close()


@asynccontextmanager
async def run_proxy(open_upstream, choose_limits=lambda: NO_LIMITS):
    proxy = TcpProxy(open_upstream, choose_limits)
    async with await asyncio.start_server(proxy.serve_client, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.start_outage()
