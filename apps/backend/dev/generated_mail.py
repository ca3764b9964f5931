"""Synthetic mail in bulk. The same seed gives the same senders, threads and text."""

from datetime import UTC, datetime, timedelta
from email.utils import make_msgid
from random import Random

from pydantic import PositiveFloat, PositiveInt

from dev.fakes.exchange.composition import build_thread_headers
from dev.fakes.exchange.conversion import PREVIEW_LENGTH
from dev.fakes.exchange.mailbox import Mailbox
from dev.fakes.exchange.message import Attachment, Message, Recipient
from dev.fakes.schema import CamelCaseModel

FIRST_NAMES = ["Ana", "Ben", "Chloe", "Dev", "Elif", "Femi", "Greta", "Hugo", "Iris", "Jun", "Kofi", "Lucia"]
LAST_NAMES = ["Almeida", "Brandt", "Chen", "Dubois", "Eze", "Fischer", "Garcia", "Haddad", "Ito", "Novak"]
PLACES = ["Lisbon", "Porto", "Madrid", "Berlin", "Oslo", "Dublin", "Vienna", "Milan", "Ghent", "Lyon"]
TOPICS = ["budget", "contract", "schedule", "survey", "invoice", "training", "migration", "audit", "launch"]
STATEMENTS = [
    "The {place} {topic} is on track for week {number}.",
    "We closed {number} open points on the {topic} with the {place} team.",
    "The latest {topic} figures are in the shared folder, under {place}.",
    "Our supplier in {place} confirmed order {number} for the {topic}.",
    "The {topic} review in {place} moved to room {number}.",
]
REQUEST = "Could you approve the {place} {topic} by Friday?"
PARAGRAPH = '<p class="MsoNormal"><span style="font-size:11.0pt;font-family:Aptos,sans-serif">{}</span></p>'
QUOTE_HEADER = (
    '<hr><div id="divRplyFwdMsg"><b>From:</b> Project office<br><b>Sent:</b> Monday<br>'
    "<b>To:</b> Project team<br><b>Subject:</b> Status</div>"
)
PARAGRAPH_POOL_SIZE = 500
RECENT_MESSAGE_COUNT = 40
REPLY_SHARE = 0.5
REQUEST_SHARE = 0.2
SENT_SHARE = 0.1
ATTACHMENT_SHARE = 0.1


class GenerationOptions(CamelCaseModel):
    message_count: PositiveInt
    seed: int = 1
    average_body_bytes: PositiveInt = 20_000
    day_count: PositiveFloat = 29
    """The messages are spread evenly over this many days before now."""


def generate_mail(mailbox: Mailbox, options: GenerationOptions) -> None:
    random = Random(options.seed)
    paragraphs = [PARAGRAPH.format(generate_text(random)) for _ in range(PARAGRAPH_POOL_SIZE)]
    average_paragraph_count = options.average_body_bytes * len(paragraphs) / len("".join(paragraphs))
    interval = timedelta(days=options.day_count) / options.message_count
    now = datetime.now(UTC)

    messages: list[Message] = []
    for remaining_count in range(options.message_count, 0, -1):
        is_reply = bool(messages) and random.random() < REPLY_SHARE
        parent = random.choice(messages[-RECENT_MESSAGE_COUNT:]) if is_reply else None
        message = generate_message(random, mailbox.owner, parent, now - interval * remaining_count)
        paragraph_count = round(average_paragraph_count * random.uniform(0.5, 1.5))
        remainder = (QUOTE_HEADER if parent else "") + "".join(random.choices(paragraphs, k=paragraph_count))
        message.body_html = f"<html><body>{message.body_html}{remainder}</body></html>"
        messages.append(mailbox.add_message(message))


def generate_message(
    random: Random, owner: Recipient, parent: Message | None, received_at: datetime
) -> Message:
    first_name, last_name = random.choice(FIRST_NAMES), random.choice(LAST_NAMES)
    contact = Recipient(
        name=f"{first_name} {last_name}", address=f"{first_name}.{last_name}@partner.example".lower()
    )
    is_sent = random.random() < SENT_SHARE
    text = generate_text(random)
    if random.random() < REQUEST_SHARE:
        text = f"{fill_template(random, REQUEST)} {text}"
    subject = parent.subject if parent else fill_template(random, "{place} {topic} {number}")
    thread_headers = build_thread_headers(parent) if parent else {}
    has_attachment = random.random() < ATTACHMENT_SHARE
    return Message(
        mail_folder_id="sentitems" if is_sent else "inbox",
        internet_message_id=make_msgid(domain="partner.example"),
        references=thread_headers.get("References", "").split(),
        sender=owner if is_sent else contact,
        to=[contact if is_sent else owner],
        subject=subject,
        body_html=PARAGRAPH.format(text),
        preview=text[:PREVIEW_LENGTH],
        headers=list(thread_headers.items()),
        attachments=[Attachment(name="notes.txt", content=text.encode())] if has_attachment else [],
        received_at=received_at,
        is_read=is_sent,
    )


def generate_text(random: Random) -> str:
    return " ".join(fill_template(random, template) for template in random.sample(STATEMENTS, 3))


def fill_template(random: Random, template: str) -> str:
    return template.format(
        place=random.choice(PLACES), topic=random.choice(TOPICS), number=random.randint(1, 999)
    )
