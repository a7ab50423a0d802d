"""A temporary PostgreSQL cluster on a Unix socket, which a test may crash."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


class DatabaseCluster:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.url = f"postgresql://postgres@:5432/postgres?host={directory}"
        self.binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )

    def run_program(self, name: str, *arguments: str, check: bool = True) -> None:
        command = [str(self.binary_directory / name), "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_USER, check=check)

    def start(self) -> None:
        options = f"-p 5432 -c listen_addresses='' -c unix_socket_directories='{self.directory}'"
        self.run_program("pg_ctl", "start", "--log", "postgresql.log", "--options", options)

    def crash(self, check: bool = True) -> None:
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode", "immediate", check=check)


@contextmanager
def start_database_cluster() -> Iterator[DatabaseCluster]:
    with TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = DatabaseCluster(Path(directory))
        cluster.run_program(
            "initdb", "--username=postgres", "--auth=trust", "-E", "UTF8", "--locale=C", "--no-sync"
        )
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.crash(check=False)
