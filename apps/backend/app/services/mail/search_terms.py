"""Builds tsvector and tsquery values from words that are split and folded here, not by PostgreSQL.

Folding in Python needs no extension and ignores the database's locale. A word has only letters and digits,
so no operator or quote in the user's text reaches a query.
"""

from app.ai.keywords import extract_keywords, extract_stems, split_words
from app.models.emails import EmailItem, EmailSearchEntry

MAX_WORD_LENGTH = 64
MAX_INDEXED_WORD_COUNT = 5_000
MAX_QUERY_WORD_COUNT = 32
MIN_PREFIX_LENGTH = 4
# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans({"æ": "ae", "đ": "d", "ð": "d", "ı": "i", "ł": "l", "ø": "o", "œ": "oe"})


def build_search_entry(email: EmailItem) -> EmailSearchEntry:
    people = " ".join(f"{person['name']} {person['address']}" for person in (*email.to, *email.cc))
    vector = build_search_vector(
        f"{email.subject} {email.from_name} {email.from_address}", f"{people} {email.unique_body_text}"
    )
    return EmailSearchEntry(
        user_id=email.user_id, email_id=email.id, received_at=email.received_at, vector=vector
    )


def build_search_vector(title: str, text: str) -> str:
    # Weight A ranks a match in the title above one in the text.
    title_lexemes = [f"'{word}':1A" for word in _split_words(title)]
    text_lexemes = [f"'{word}':2" for word in _split_words(text)]
    return " ".join((title_lexemes + text_lexemes)[:MAX_INDEXED_WORD_COUNT])


def build_all_words_query(text: str) -> str:
    """Match messages in which every word of `text` starts a word. Empty if `text` has no word."""
    return " & ".join(f"'{word}':*" for word in _split_words(text)[:MAX_QUERY_WORD_COUNT])


def build_any_keyword_query(text: str) -> str:
    """Match messages with any keyword of `text`, in any inflection. Empty if `text` has no keyword."""
    keywords = extract_keywords(" ".join(_split_words(text)))[:MAX_QUERY_WORD_COUNT]
    return " | ".join(_build_keyword_term(keyword) for keyword in keywords)


def _build_keyword_term(keyword: str) -> str:
    # The stemmer turns a final y into i: "compani" starts "companies" but not "company".
    prefix = extract_stems(keyword)[0].removesuffix("i")
    return f"'{keyword}' | '{prefix}'" + (":*" if len(prefix) >= MIN_PREFIX_LENGTH else "")


def _split_words(text: str) -> list[str]:
    """Return each distinct word once, without case or accents."""
    # Most words of a long text repeat, so removing repetitions first saves most of the folding.
    folded_text = " ".join(split_words(" ".join(dict.fromkeys(text.split())))).translate(LETTER_REPLACEMENTS)
    return list(dict.fromkeys(word[:MAX_WORD_LENGTH] for word in folded_text.split()))
