from hypothesis import given
from hypothesis import strategies as st

from app.ai.token_budget import estimate_tokens, take_within_budget, truncate_to_tokens


@given(st.text(), st.integers(min_value=1, max_value=50))
def test_truncated_text_fits_budget(text, max_tokens):
    assert estimate_tokens(truncate_to_tokens(text, max_tokens)) <= max_tokens


def test_text_within_budget_is_unchanged():
    assert truncate_to_tokens("Olá", 2) == "Olá"


def test_take_stops_at_first_text_over_budget():
    assert take_within_budget(["abc", "abcdefghi", "abc"], 3) == ["abc"]
