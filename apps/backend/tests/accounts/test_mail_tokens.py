from contextlib import suppress
from datetime import timedelta

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from app.integrations.entra_errors import AuthorizationExpiredError, EntraError
from app.services.mail_tokens import MailConnectionExpiredError, MailNotConnectedError, get_mail_access_token
from app.services.token_encryption import RotationResult, rotate_token_encryption
from dev.fakes.entra.tokens import decode_token
from tests.accounts.helpers import advance_clock, get_mail_connection


async def force_refresh(context, member):
    return await get_mail_access_token(context, member.user_id, force_refresh=True)


def generate_key():
    return SecretStr(Fernet.generate_key().decode())


async def test_access_token_is_cached(context, member):
    tokens = {await get_mail_access_token(context, member.user_id) for _ in range(2)}

    assert len(tokens) == 1


async def test_access_token_is_refreshed_shortly_before_it_expires(context, member, time_machine):
    first_token = await get_mail_access_token(context, member.user_id)
    advance_clock(time_machine, timedelta(minutes=56))

    assert await get_mail_access_token(context, member.user_id) != first_token


async def test_forced_refresh_replaces_the_cached_token(context, member):
    refreshed_token = await force_refresh(context, member)

    assert await get_mail_access_token(context, member.user_id) == refreshed_token


async def test_rotated_refresh_token_outlives_the_first(context, member, time_machine):
    advance_clock(time_machine, timedelta(days=60))
    await force_refresh(context, member)
    advance_clock(time_machine, timedelta(days=60))

    assert await force_refresh(context, member)


@pytest.mark.parametrize("mail_transport", ["smtp"])
async def test_smtp_audience_gets_its_own_token(context, member, fakes):
    token = await get_mail_access_token(context, member.user_id, audience="smtp")

    assert decode_token(fakes.directory, token, "smtp").account.email == member.email


async def test_member_without_a_mailbox_has_no_token(context, create_member):
    member = await create_member(is_connected=False)

    with pytest.raises(MailNotConnectedError):
        await get_mail_access_token(context, member.user_id)


async def test_revoked_token_expires_the_connection_on_the_members_devices(context, member):
    member.mailbox.arm_fault("token_revoked")

    with pytest.raises(MailConnectionExpiredError):
        await force_refresh(context, member)

    page = (await member.client.get("/changes")).json()
    assert [connection["status"] for connection in page["mailConnections"]] == ["expired"]


async def test_reconnect_restores_an_expired_connection(context, member):
    member.mailbox.arm_fault("token_revoked")
    with suppress(MailConnectionExpiredError):
        await force_refresh(context, member)

    await member.connect_mailbox()

    assert await force_refresh(context, member)


@pytest.mark.parametrize("fault", ["client_secret_expired", "token_endpoint_unavailable"])
async def test_outage_or_operator_fault_keeps_the_refresh_token(context, member, fault):
    member.mailbox.arm_fault(fault)
    with pytest.raises(EntraError):
        await force_refresh(context, member)

    assert await force_refresh(context, member)


async def test_refresh_that_finishes_after_a_disconnect_stores_nothing(context, member, monkeypatch):
    refresh_tokens = context.mail_consent.refresh_tokens

    async def disconnect_during_refresh(*arguments):
        await member.client.delete("/mail/connect")
        return await refresh_tokens(*arguments)

    monkeypatch.setattr(context.mail_consent, "refresh_tokens", disconnect_during_refresh)

    with pytest.raises(MailNotConnectedError):
        await force_refresh(context, member)

    assert (await get_mail_connection(context, member)).encrypted_refresh_token is None


async def test_rejection_that_arrives_after_a_reconnect_keeps_the_connection(context, member, monkeypatch):
    async def reconnect_during_refresh(*_arguments):
        await member.connect_mailbox()
        raise AuthorizationExpiredError

    monkeypatch.setattr(context.mail_consent, "refresh_tokens", reconnect_during_refresh)

    await force_refresh(context, member)

    assert (await get_mail_connection(context, member)).status == "connected"


async def test_old_key_is_not_needed_after_rotation(context, member):
    new_key = generate_key()
    context.settings.token_encryption_keys = [new_key, *context.settings.token_encryption_keys]

    await rotate_token_encryption(context)

    context.settings.token_encryption_keys = [new_key]
    assert await force_refresh(context, member)


@pytest.mark.usefixtures("member")
async def test_rotation_counts_tokens_whose_key_is_missing(context):
    context.settings.token_encryption_keys = [generate_key()]

    assert await rotate_token_encryption(context) == RotationResult(rotated_count=0, undecryptable_count=1)


async def test_lost_encryption_key_asks_for_a_reconnect(context, member):
    context.settings.token_encryption_keys = [generate_key()]

    with pytest.raises(MailConnectionExpiredError):
        await get_mail_access_token(context, member.user_id)
