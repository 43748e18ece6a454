"""A TCP relay that simulates the outages of the server behind it."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from dev.ports import LOOPBACK_HOST

CHUNK_BYTES = 65_536


class TcpRelay(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 100

    def __init__(self, target_address: tuple[str, int]) -> None:
        super().__init__((LOOPBACK_HOST, 0), RelayHandler)
        self.target_address = target_address
        self.is_stopped = False
        self.forwarding_event = Event()
        self.forwarding_event.set()

    def stop_target(self) -> None:
        """Close every connection at its next data, as a stopped server does."""
        self.is_stopped = True

    def suspend_target(self) -> None:
        """Accept connections and data without answering, as a suspended process does."""
        self.forwarding_event.clear()

    def resume_target(self) -> None:
        self.is_stopped = False
        self.forwarding_event.set()

    def forward_data(self, source: socket.socket, destination: socket.socket) -> None:
        with suppress(OSError):
            while (chunk := source.recv(CHUNK_BYTES)) and not self.is_stopped:
                self.forwarding_event.wait()
                destination.sendall(chunk)
            destination.shutdown(socket.SHUT_RDWR)


class RelayHandler(BaseRequestHandler):
    server: TcpRelay

    def handle(self) -> None:
        with socket.create_connection(self.server.target_address) as target:
            Thread(target=self.server.forward_data, args=[target, self.request]).start()
            self.server.forward_data(self.request, target)


@contextmanager
def run_tcp_relay(target_address: tuple[str, int]) -> Iterator[TcpRelay]:
    with TcpRelay(target_address) as relay:
        Thread(target=relay.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield relay
        finally:
            relay.resume_target()
            relay.shutdown()
