"""Child processes that a test can stop, kill and start again."""

import os
import signal
import socket
import subprocess
from abc import ABC, abstractmethod
from contextlib import suppress
from pathlib import Path
from typing import NamedTuple

import psutil

from dev.serving import LOOPBACK_ADDRESS, create_listener, get_listener_port
from fault_tests.support.polling import wait_until


class ConnectionPorts(NamedTuple):
    """Identifies a loopback connection. A client port alone can be in use towards several servers."""

    client_port: int
    server_port: int


def find_free_port():
    with create_listener() as listener:
        return get_listener_port(listener)


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_ADDRESS, port)) == 0


class ServerProcess(ABC):
    """Appends to `log_path` (standard error) and `output_path` (standard output) across restarts."""

    def __init__(self, name, log_directory: Path):
        self.name = name
        self.log_path = log_directory / f"{name}.log"
        self.output_path = log_directory / f"{name}.out"
        self._command = None
        self._popen_options = {}
        self._process = None
        self._log_offset = 0

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def configure(self, command, **popen_options):
        """Kills the process if it runs with another command or other options."""
        if (command, popen_options) != (self._command, self._popen_options):
            self.kill()
        self._command, self._popen_options = command, popen_options

    def launch(self):
        """Returns before the process is ready. Does nothing if it is running."""
        if self.is_running:
            return
        with self.log_path.open("ab") as log_file, self.output_path.open("ab") as output_file:
            self._log_offset = log_file.tell()
            self._process = subprocess.Popen(
                self._command,
                stdin=subprocess.DEVNULL,
                stdout=output_file,
                stderr=log_file,
                start_new_session=True,
                **self._popen_options,
            )

    async def start(self):
        self.launch()

        def is_ready():
            assert self.is_running, f"{self.name} exited:\n{self.read_current_log()}"
            return self.is_ready()

        await wait_until(is_ready)

    @abstractmethod
    def is_ready(self):
        """Returns whether the process has finished starting."""

    def read_current_log(self):
        """Returns what the process logged since its last start."""
        return self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    def count_log_events(self, event, job):
        lines = self.read_current_log().splitlines()
        return sum(f'"event": "{event}"' in line and f'"job": "{job}"' in line for line in lines)

    def kill(self):
        """Sends SIGKILL to the process and its children, as the loss of their host would end them."""
        if self.is_running:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    async def wait_for_exit(self):
        """Returns the exit code."""
        await wait_until(lambda: not self.is_running)
        return self._process.returncode

    def list_connections(self):
        """Includes the connections of its children."""
        if not self.is_running:
            return []
        parent = psutil.Process(self._process.pid)
        connections = []
        for process in (parent, *parent.children()):
            with suppress(psutil.NoSuchProcess):
                connections += process.net_connections("tcp")
        return [ConnectionPorts(item.laddr.port, item.raddr.port) for item in connections if item.raddr]
