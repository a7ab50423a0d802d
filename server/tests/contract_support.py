"""The mark that runs a test against the real server and against the stand-in."""

import pytest

on_both_servers = pytest.mark.parametrize("server_kind", ["real", "stand_in"])
