import pytest

from app.commands.triage_evaluation import read_labelled_mails
from app.services.triage.evaluation import LabelledMail, TriageScores, evaluate_model
from tests.triage.helpers import REQUEST_TEXT


async def test_scores_treat_needs_action_as_the_positive_class(context):
    texts_and_labels = [(REQUEST_TEXT, "needs_action"), ("Noted.", "needs_action"), ("Noted.", "fyi")]
    rows = [
        LabelledMail(id=index, text=text, label=label) for index, (text, label) in enumerate(texts_and_labels)
    ]

    scores = await evaluate_model(context.model, rows)

    assert scores == TriageScores(precision=1, recall=0.5, f1=2 / 3, failure_count=0)


async def test_failed_call_counts_as_needs_action(context, fake_model):
    fake_model.fail_next_requests(1)

    scores = await evaluate_model(context.model, [LabelledMail(id=1, text="Noted.", label="needs_action")])

    assert (scores.recall, scores.failure_count) == (1, 1)


def test_file_saved_on_windows_is_read(tmp_path):
    path = tmp_path / "rows.jsonl"
    path.write_bytes(b'\xef\xbb\xbf{"id": 1, "text": "Hi", "label": "Needs Action"}\r\n\r\n')

    assert read_labelled_mails(path) == [LabelledMail(id=1, text="Hi", label="needs_action")]


def test_invalid_row_is_named_by_line_and_field(tmp_path):
    path = tmp_path / "rows.jsonl"
    path.write_text('\n{"id": 1, "text": "Hi", "label": "urgent"}')

    with pytest.raises(SystemExit, match=r"rows\.jsonl:2: label"):
        read_labelled_mails(path)
