"""Text normalization for keyword matching and duplicate detection."""

import re
import unicodedata

import Stemmer

# Chinese and Japanese do not separate words, so each of their characters counts as one.
CJK_RANGES = r"\u3040-\u30ff\u3400-\u9fff"
WORD_PATTERN = re.compile(rf"[{CJK_RANGES}]|[^\W_{CJK_RANGES}]+")
PUNCTUATION_PATTERN = re.compile(r"""[.,;:!?'"‘’“”()\-–—。]""")
DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")
STOP_WORD_TEXT = """
a about after again all also am an and any are as at be because been before being both but by can could d
did didn do does doesn doing don each for from had has have having he her here hers him his how i if in into
is isn it its just ll m me mine more most my myself no nor not of on once only or other our ours out over
own please re s same she should so some such t than that the their theirs them then there these they this
those through to too under until up us ve very was we were what when where which while who whom why will
with would you your yours
"""
STOP_WORDS = frozenset(STOP_WORD_TEXT.split())

_stemmer = Stemmer.Stemmer("english")


def normalize_text(text: str) -> str:
    """Remove differences of case, diacritics, spacing and punctuation. Symbols stay: C# is not C++."""
    return " ".join(PUNCTUATION_PATTERN.sub(" ", _fold_characters(text)).split())


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, diacritics or punctuation."""
    return WORD_PATTERN.findall(_fold_characters(text))


def extract_keywords(text: str) -> list[str]:
    return [word for word in split_words(text) if word not in STOP_WORDS]


def extract_stems(text: str) -> list[str]:
    stems: list[str] = _stemmer.stemWords(extract_keywords(text))
    return stems


def _fold_characters(text: str) -> str:
    return DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFKD", text)).casefold()
