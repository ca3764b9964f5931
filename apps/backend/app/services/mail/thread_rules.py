"""What a new message changes in the other messages of its thread.

Folders sync concurrently and newest first, so either message of a pair can be stored first. A rule applies
only to a pair with a new message, which lets the user undo its effect for good.
"""

from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, literal
from sqlalchemy.orm import defer
from sqlmodel import col, inspect, select

from app.database.transactions import UserTransaction
from app.models.drafts import Draft
from app.models.emails import EmailItem, MailFolder
from app.services.mail.message_kinds import is_automatic_mail, is_reply
from app.services.mail_content import is_forward_subject


async def apply_thread_rules(transaction: UserTransaction, new_emails: Sequence[EmailItem]) -> None:
    """Call it before `new_emails` are stored."""
    if not new_emails:
        return
    new_ids = {email.id for email in new_emails}
    emails = [*new_emails, *await _load_related_emails(transaction, new_emails)]
    personal_emails = [email for email in emails if not is_automatic_mail(email)]
    received_emails = [email for email in emails if email.folder is MailFolder.INBOX]

    for reply in await _select_replies_from_other_clients(transaction, personal_emails):
        for ancestor in _find_answered_emails(reply, received_emails):
            if not ancestor.handled and new_ids & {reply.id, ancestor.id}:
                ancestor.handled, ancestor.snoozed_until = True, None
                transaction.save_row(ancestor)

    for email in emails:
        if email.snoozed_until is None and email.follow_up_at is None:
            continue
        successors = [
            other
            for other in personal_emails
            if new_ids & {email.id, other.id} and _is_successor(other, email)
        ]
        if email.snoozed_until and any(successor.folder is MailFolder.INBOX for successor in successors):
            email.snoozed_until = None
            transaction.save_row(email)
        if email.follow_up_at and any(_ends_waiting(successor, email) for successor in successors):
            email.follow_up_at = None
            transaction.save_row(email)


async def _load_related_emails(
    transaction: UserTransaction, new_emails: Sequence[EmailItem]
) -> Sequence[EmailItem]:
    """Graph starts a new thread when the subject changes, so References link messages across threads."""
    message_ids = [email.internet_message_id for email in new_emails if email.internet_message_id]
    reference_ids = {reference_id for email in new_emails for reference_id in email.references}
    in_mailbox = select(EmailItem.id).where(EmailItem.user_id == transaction.user_id)
    related_ids = in_mailbox.where(
        col(EmailItem.thread_id).in_({email.thread_id for email in new_emails})
    ).union(
        in_mailbox.where(col(EmailItem.internet_message_id).in_(reference_ids)),
        in_mailbox.where(
            col(EmailItem.received_at) >= min(email.received_at for email in new_emails),
            col(EmailItem.references).bool_op("&&")(literal(message_ids, ARRAY(Text))),
        ),
    )
    emails = await transaction.session.exec(
        select(EmailItem)
        .where(EmailItem.user_id == transaction.user_id, col(EmailItem.id).in_(related_ids))
        .options(defer(inspect(EmailItem).attrs.unique_body_text.class_attribute))
    )
    return emails.all()


async def _select_replies_from_other_clients(
    transaction: UserTransaction, emails: Sequence[EmailItem]
) -> list[EmailItem]:
    """After a reply from this app, the user decides whether the thread is done."""
    sent_emails = [
        email for email in emails if email.folder is MailFolder.SENT and not is_forward_subject(email.subject)
    ]
    if not sent_emails:
        return []
    draft_message_ids = await transaction.session.exec(
        select(Draft.internet_message_id).where(
            Draft.user_id == transaction.user_id,
            col(Draft.internet_message_id).in_([email.internet_message_id for email in sent_emails]),
        )
    )
    app_message_ids = set(draft_message_ids)
    return [email for email in sent_emails if email.internet_message_id not in app_message_ids]


def _find_answered_emails(reply: EmailItem, received_emails: Sequence[EmailItem]) -> list[EmailItem]:
    ancestors = [email for email in received_emails if _is_ancestor(email, reply)]
    author_addresses = {email.from_address.lower() for email in ancestors} | {
        recipient["address"].lower() for email in ancestors for recipient in email.reply_to
    }
    # A forward in another language, or with a new subject, is recognized by not going to an author.
    goes_to_author = any(
        recipient["address"].lower() in author_addresses for recipient in reply.to + reply.cc
    )
    return ancestors if goes_to_author or is_reply(reply) else []


def _is_ancestor(email: EmailItem, descendant: EmailItem) -> bool:
    if descendant.references:
        return email.internet_message_id in descendant.references
    # Graph returns no headers for a message that was written in Outlook.
    return (
        email.thread_id == descendant.thread_id
        and 0 < len(email.conversation_index) < len(descendant.conversation_index)
        and descendant.conversation_index.startswith(email.conversation_index)
    )


def _is_successor(email: EmailItem, predecessor: EmailItem) -> bool:
    is_later_in_thread = (
        email.thread_id == predecessor.thread_id and email.received_at > predecessor.received_at
    )
    return is_later_in_thread or _is_ancestor(predecessor, email)


def _ends_waiting(successor: EmailItem, question: EmailItem) -> bool:
    if successor.folder is MailFolder.SENT:
        # A follow-up that asks again takes over the wait.
        return successor.follow_up_at is not None
    return successor.from_address.lower() != question.from_address.lower()
