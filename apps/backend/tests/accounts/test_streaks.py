from datetime import date, timedelta
from itertools import count

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from app.services.streaks import Streaks, calculate_streaks

TODAY = date(2027, 3, 28)

day_offsets = st.sets(st.integers(min_value=0, max_value=40))


def calculate_from_offsets(offsets):
    return calculate_streaks([TODAY - timedelta(days=offset) for offset in offsets], TODAY)


def count_run(offsets, start_offset):
    return next(length for length in count() if start_offset + length not in offsets)


def test_missed_day_ends_the_current_streak_and_keeps_the_best():
    assert calculate_from_offsets([3, 2]) == Streaks(current=0, best=2)


def test_streak_survives_a_move_west_across_the_date_line():
    assert calculate_from_offsets([1, 0, -1]) == Streaks(current=3, best=3)


@seed(20270111)
@settings(deadline=None, database=None)
@given(day_offsets)
def test_current_streak_is_the_run_that_ends_today_or_yesterday(offsets):
    assert calculate_from_offsets(offsets).current == (count_run(offsets, 0) or count_run(offsets, 1))


@seed(20270111)
@settings(deadline=None, database=None)
@given(day_offsets)
def test_best_streak_is_the_longest_run(offsets):
    longest_run = max((count_run(offsets, offset) for offset in offsets), default=0)

    assert calculate_from_offsets(offsets).best == longest_run
