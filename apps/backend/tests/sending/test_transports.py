import pytest


async def test_rejected_send_leaves_no_draft_in_outlook(sender, mailbox):
    mailbox.arm_fault("send_rejected")

    await sender.send_draft()

    assert mailbox.list_messages("drafts") == []


async def test_graph_outage_before_submission_only_delays_the_message(sender, mailbox):
    mailbox.arm_fault("graph_unavailable")
    await sender.send_draft()

    await sender.run_recovery()

    assert len(mailbox.deliveries) == 1


async def test_reply_is_delivered_after_its_original_was_deleted_in_outlook(sender, mailbox, receive_email):
    original = await receive_email()
    mailbox.purge_message(original.id)

    await sender.send_draft(replyToEmailId=original.id)

    assert mailbox.deliveries[0]["In-Reply-To"] == original.internet_message_id


@pytest.mark.parametrize("mail_transport", ["smtp"])
async def test_message_fails_when_the_tenant_disables_smtp_auth(sender, mailbox):
    mailbox.arm_fault("smtp_auth_disabled")

    draft = await sender.send_draft()

    assert draft["failure"] == "not_permitted"


@pytest.mark.parametrize("mail_transport", ["graph", "smtp"])
async def test_reply_still_quotes_an_original_that_was_archived(sender, member, receive_email):
    original = await receive_email(text="Can you approve?")
    member.mailbox.move_message(original.id, "archive")
    await member.sync_mail()

    await sender.send_draft(replyToEmailId=original.id)

    assert "Can you approve?" in member.mailbox.deliveries[0].get_body(["plain"]).get_content()
