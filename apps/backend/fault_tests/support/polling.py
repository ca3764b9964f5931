from functools import partial

from tests import polling

# Reached only by a failing test. It is shorter than a send's or a triage's lease.
TIMEOUT_SECONDS = 90

wait_until = partial(polling.wait_until, timeout_seconds=TIMEOUT_SECONDS, interval_seconds=0.1)
