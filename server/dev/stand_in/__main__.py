"""Serve the stand-in API on a loopback port: `python -m dev.stand_in [--port PORT]`."""

import argparse
import socket

import uvicorn

from dev.stand_in.application import create_stand_in_app

HOST = "127.0.0.1"


def serve_stand_in() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.stand_in", description=__doc__)
    parser.add_argument("--port", type=int, default=0, help="default: a free port")
    port = parser.parse_args().port
    config = uvicorn.Config(create_stand_in_app(), log_level="warning")
    # The socket listens before its URL is printed, so a client may connect at once.
    with socket.create_server((HOST, port)) as listener:
        print(f"http://{HOST}:{listener.getsockname()[1]}", flush=True)
        uvicorn.Server(config).run([listener])


if __name__ == "__main__":
    serve_stand_in()
