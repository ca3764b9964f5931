import time

from dev.fakes.directory import Account, derive_tenant_id
from dev.fakes.entra.authorization import CLIENT_ID
from dev.fakes.entra.signing_keys import SigningKey
from dev.fakes.faults import Fault
from dev.fakes.schema import JsonObject
from dev.fakes.services import FakeServices

ID_TOKEN_LIFETIME_SECONDS = 3600
FOREIGN_TENANT_ID = derive_tenant_id("foreign.example")


def create_id_token(fakes: FakeServices, account: Account, authority_url: str, nonce: str | None) -> str:
    now = int(time.time())
    claims = build_account_claims(account) | {
        "iss": f"{authority_url}/{account.tenant_id}/v2.0",
        "aud": CLIENT_ID,
        "iat": now,
        "nbf": now,
        "exp": now + ID_TOKEN_LIFETIME_SECONDS,
    }
    if nonce:
        claims["nonce"] = nonce

    faulty_claims: dict[Fault, JsonObject] = {
        "wrong_issuer": {"iss": f"{authority_url}/{FOREIGN_TENANT_ID}/v2.0"},
        "wrong_audience": {"aud": "another-application"},
        "wrong_nonce": {"nonce": "another-nonce"},
        "expired_id_token": {"exp": now - ID_TOKEN_LIFETIME_SECONDS},
    }
    for fault, replacement in faulty_claims.items():
        if fakes.faults.consume(fault, account.email):
            claims |= replacement

    signing_key = fakes.signing_keys.current_key
    if fakes.faults.consume("wrong_signature", account.email):
        signing_key = SigningKey(key_id=signing_key.key_id)
    return signing_key.sign_claims(claims)


def build_account_claims(account: Account) -> JsonObject:
    claims: JsonObject = {
        "ver": "2.0",
        "sub": f"pairwise-{account.object_id}",
        "tid": account.tenant_id,
        "oid": account.object_id,
        "name": account.display_name,
        "preferred_username": account.email,
        "acct": int(account.is_guest),
    }
    if account.email_claim:
        claims |= {"email": account.email_claim, "xms_edov": account.is_email_verified}
    if account.is_guest:
        claims["idp"] = f"https://sts.windows.net/{FOREIGN_TENANT_ID}/"
    return claims
