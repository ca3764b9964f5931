from dataclasses import dataclass

from app.ai.memory_ranking import select_relevant_memories


@dataclass
class Fact:
    fact: str


def select_facts(facts: list[str], query: str) -> list[str]:
    return [memory.fact for memory in select_relevant_memories([Fact(fact) for fact in facts], query)]


def test_only_memory_matches_inflected_word():
    assert select_facts(["Manages the Lisbon rollout"], "what do I manage?") == ["Manages the Lisbon rollout"]


def test_relevant_memory_is_selected_among_500():
    other_facts = [f"What I do on project {index} is review the invoices" for index in range(499)]

    selected = select_facts([*other_facts, "Manages the Lisbon rollout"], "what do I manage?")

    assert selected == ["Manages the Lisbon rollout"]


def test_memory_that_shares_only_stop_words_is_not_selected():
    assert select_facts(["Is in the Porto office"], "What is in the report?") == []


def test_rare_stem_outranks_common_stem():
    facts = [
        "Rollout budget is approved",
        "Rollout starts in May",
        "Rollout owner is Sam",
        "Vendor is Fabrikam",
    ]

    assert select_facts(facts, "rollout vendor")[0] == "Vendor is Fabrikam"


def test_selection_is_limited_to_eight():
    assert len(select_facts([f"Rollout phase {index}" for index in range(20)], "rollout")) == 8


def test_matching_ignores_case_and_accents():
    assert select_facts(["Tomás runs the survey"], "Who is TOMAS?") == ["Tomás runs the survey"]
