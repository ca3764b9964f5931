"""The production entry points, run with the commands and variables of docs/deployment.md."""

import asyncio
import shutil
import subprocess
import sys
from pathlib import Path

from dev.context import build_fake_environment
from dev.serving import LOOPBACK_ADDRESS
from fault_tests.support.processes import ServerProcess, find_free_port, is_port_open

BACKEND_DIRECTORY = Path(__file__).parents[2]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "app.worker"]


class ApiProcess(ServerProcess):
    def __init__(self, name, log_directory):
        super().__init__(name, log_directory)
        self.port = find_free_port()
        self.metrics_port = find_free_port()
        self.url = f"http://{LOOPBACK_ADDRESS}:{self.port}"

    def is_ready(self):
        return is_port_open(self.port)


class WorkerProcess(ServerProcess):
    def __init__(self, name, log_directory):
        super().__init__(name, log_directory)
        self.metrics_port = find_free_port()
        self.metrics_directory = log_directory / f"{name} metrics"
        self.metrics_directory.mkdir()

    def is_ready(self):
        return " ready." in self.read_current_log()


class SchedulerProcess(ServerProcess):
    def is_ready(self):
        return "beat: Starting" in self.read_current_log()


class Deployment:
    """Two API processes, two workers and the scheduler, run from a directory that has no dev/."""

    def __init__(self, directory, postgres, redis, providers):
        self.postgres = postgres
        self.redis = redis
        self.release_directory = copy_release(directory / "release copy")
        self.apis = [ApiProcess(f"api-{number}", directory) for number in (1, 2)]
        self.workers = [WorkerProcess(f"worker-{number}", directory) for number in (1, 2)]
        self.scheduler = SchedulerProcess("scheduler", directory)
        self.processes = [*self.apis, *self.workers, self.scheduler]
        self.environment = build_fake_environment(self.apis[0].url, providers.url, providers.smtp_port) | {
            "DATABASE_URL": postgres.url,
            "BROKER_URL": redis.url,
            "SMTP_SECURITY": "starttls",
            "MODEL_API_KEY": "fault-test-model-key",
            "SSL_CERT_FILE": str(providers.trust_bundle_path),
            "PYTHONUNBUFFERED": "1",
        }

    def configure(self, mail_transport, worker_queues):
        """Kills the processes whose configuration changes."""

        def configure_process(process, command, **variables):
            environment = self.environment | {"MAIL_TRANSPORT": mail_transport, **variables}
            process.configure(command, cwd=self.release_directory, env=environment)

        for api in self.apis:
            options = [f"--port={api.port}", "--timeout-graceful-shutdown=60"]
            command = [sys.executable, "-m", "uvicorn", "app.main:api", *options]
            configure_process(api, command, METRICS_PORT=str(api.metrics_port))
        for worker, queues in zip(self.workers, worker_queues, strict=True):
            options = [f"--queues={queues}", "--concurrency=2", "--without-gossip", "--without-mingle"]
            configure_process(
                worker,
                [*CELERY_COMMAND, "worker", *options],
                METRICS_PORT=str(worker.metrics_port),
                PROMETHEUS_MULTIPROC_DIR=str(worker.metrics_directory),
            )
        self.scheduler.configure([*CELERY_COMMAND, "beat"], cwd=self.release_directory, env=self.environment)

    async def start(self):
        """Starts whatever is not running."""
        await asyncio.gather(self.postgres.start(), self.redis.start())
        await asyncio.gather(*(process.start() for process in self.processes))

    def kill(self):
        for process in self.processes:
            process.kill()

    def find_worker(self, connection):
        """Returns the worker that opened `connection`."""
        [worker] = [worker for worker in self.workers if connection in worker.list_connections()]
        return worker

    def kill_worker(self, connection):
        """Kills the worker that opened `connection`, and launches it again as a supervisor would."""
        worker = self.find_worker(connection)
        worker.kill()
        worker.launch()

    async def run_python(self, *arguments):
        return await asyncio.to_thread(
            subprocess.run,
            [sys.executable, *arguments],
            cwd=self.release_directory,
            env=self.environment,
            capture_output=True,
            text=True,
        )


def copy_release(directory):
    """Copies the files that the Dockerfile copies."""
    for name in ("app", "migrations"):
        shutil.copytree(BACKEND_DIRECTORY / name, directory / name)
    shutil.copy(BACKEND_DIRECTORY / "alembic.ini", directory)
    return directory
