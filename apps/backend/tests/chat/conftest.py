import pytest

from tests.chat.helpers import Chat


@pytest.fixture
def chat(client):
    return Chat(client)


@pytest.fixture
async def budget_mail(member):
    """The only mail, so the model knows it as S1."""
    message = member.mailbox.deliver_message(
        sender="Maya Chen <maya@partner.example>",
        subject="Lisbon budget",
        text="Can you approve the budget of 184,000 euros?",
    )
    await member.sync_mail()
    return message
