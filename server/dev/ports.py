import socket

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        port: int = server_socket.getsockname()[1]
        return port
