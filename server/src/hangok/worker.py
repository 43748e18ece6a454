"""The entry point that uvicorn calls once in each worker process."""

import multiprocessing
import os
import signal
from multiprocessing.process import BaseProcess
from threading import Thread

from fastapi import FastAPI

from hangok.app import create_app
from hangok.services import create_production_services
from hangok.settings import Settings


def create_worker_app() -> FastAPI:
    # With one worker, uvicorn starts no child process.
    if parent_process := multiprocessing.parent_process():
        Thread(target=_terminate_after_exit, args=[parent_process], daemon=True).start()
    settings = Settings()
    return create_app(settings, create_production_services(settings))


def _terminate_after_exit(parent_process: BaseProcess) -> None:
    """A worker that outlived a killed parent would keep the port from the next server."""
    parent_process.join()
    os.kill(os.getpid(), signal.SIGTERM)
