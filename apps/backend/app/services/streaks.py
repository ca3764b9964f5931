from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Streaks:
    current: int
    best: int


def calculate_streaks(active_dates: Iterable[date], today: date) -> Streaks:
    """Count runs of consecutive local dates. The current run must reach `today` or the day before."""
    run_length = best = 0
    previous_date: date | None = None
    for active_date in sorted(set(active_dates)):
        run_length = run_length + 1 if previous_date == active_date - ONE_DAY else 1
        best = max(best, run_length)
        previous_date = active_date
    # After a move to a zone further west, the last date can be later than `today`.
    is_running = previous_date is not None and previous_date >= today - ONE_DAY
    return Streaks(current=run_length if is_running else 0, best=best)
