"""Builds tsvector and tsquery values from words that are split and folded here, not by PostgreSQL.

Folding in Python needs no extension and ignores the database's locale. A word has only letters and digits,
so no operator or quote in the user's text reaches a query.
"""

from os.path import commonprefix

from app.ai.keywords import WORD_PATTERN, extract_keywords, extract_stems, normalize_text
from app.models.emails import EmailItem, EmailSearchEntry

MAX_WORD_LENGTH = 64
MAX_INDEXED_WORD_COUNT = 5_000
MAX_QUERY_WORD_COUNT = 32
MIN_PREFIX_LENGTH = 4
# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans({"æ": "ae", "đ": "d", "ð": "d", "ı": "i", "ł": "l", "ø": "o", "œ": "oe"})


def build_search_entry(email: EmailItem) -> EmailSearchEntry:
    people = " ".join(f"{person['name']} {person['address']}" for person in (*email.to, *email.cc))
    title_words = _split_words(f"{email.subject} {email.from_name} {email.from_address}")
    other_words = _split_words(f"{people} {email.unique_body_text}")
    # Weight A ranks a match in the subject or sender above one in the text.
    lexemes = [f"'{word}':1A" for word in title_words] + [f"'{word}':2" for word in other_words]
    return EmailSearchEntry(
        user_id=email.user_id,
        email_id=email.id,
        received_at=email.received_at,
        vector=" ".join(lexemes[:MAX_INDEXED_WORD_COUNT]),
    )


def build_all_words_query(text: str) -> str:
    """Match messages in which every word of `text` starts a word. Empty if `text` has no word."""
    return " & ".join(f"'{word}':*" for word in _split_words(text)[:MAX_QUERY_WORD_COUNT])


def build_any_keyword_query(text: str) -> str:
    """Match messages with any keyword of `text`, in any inflection. Empty if `text` has no keyword."""
    keywords = extract_keywords(" ".join(_split_words(text)))[:MAX_QUERY_WORD_COUNT]
    return " | ".join(_build_keyword_term(keyword) for keyword in keywords)


def _build_keyword_term(keyword: str) -> str:
    # A stem is not always a prefix of its word: "company" has the stem "compani".
    prefix = commonprefix([keyword, *extract_stems(keyword)])
    return f"'{prefix}':*" if len(prefix) >= MIN_PREFIX_LENGTH else f"'{keyword}'"


def _split_words(text: str) -> list[str]:
    """Return each distinct word once, without case or accents."""
    folded_text = normalize_text(" ".join(dict.fromkeys(text.split()))).translate(LETTER_REPLACEMENTS)
    return list(dict.fromkeys(word[:MAX_WORD_LENGTH] for word in WORD_PATTERN.findall(folded_text)))
