"""Pauses a call to a fake provider, so that a test can inject a fault at an exact step of a job."""

import asyncio
import re
from dataclasses import dataclass, field

from fault_tests.support.polling import wait_until
from fault_tests.support.processes import ConnectionPorts


@dataclass
class Hold:
    step_pattern: str
    match_text: str
    connection: ConnectionPorts | None = None
    _continues: asyncio.Future[bool] = field(default_factory=asyncio.Future)

    async def wait_until_reached(self):
        """Returns the connection of the paused call."""
        return await wait_until(lambda: self.connection)

    def release(self):
        self._finish_hold(continues=True)

    def drop(self):
        """The provider does nothing more with the paused call."""
        self._finish_hold(continues=False)

    async def pause_call(self, connection):
        self.connection = connection
        return await asyncio.shield(self._continues)

    def _finish_hold(self, continues):
        if not self._continues.done():
            self._continues.set_result(continues)


class Holds:
    def __init__(self):
        self._holds = []

    def add(self, step_pattern, match_text):
        """Pauses the next call that reaches the step and has `match_text` as its account or in its body."""
        hold = Hold(step_pattern, match_text)
        self._holds.append(hold)
        return hold

    def drop_all(self):
        while self._holds:
            self._holds.pop().drop()

    async def pass_step(self, step, call_text, connection):
        """Returns whether the call continues."""
        for hold in self._holds:
            is_match = re.fullmatch(hold.step_pattern, step) and hold.match_text in call_text
            if is_match and hold.connection is None:
                return await hold.pause_call(connection)
        return True
