"""Validation of ID tokens from the multi-tenant Entra ID endpoint."""

from dataclasses import dataclass
from uuid import UUID

import structlog
from joserfc import jws, jwt
from joserfc.errors import InvalidClaimError, JoseError
from joserfc.jwk import KeySet

from app.integrations.entra_errors import InvalidIdTokenError
from app.text import clean_text

logger = structlog.get_logger()

CLOCK_SKEW_SECONDS = 120
TENANT_PLACEHOLDER = "{tenantid}"


@dataclass(frozen=True)
class AccountId:
    """The immutable key of a work account. Its string form is `User.external_auth_id`."""

    tenant_id: UUID
    object_id: UUID

    def __str__(self) -> str:
        return f"{self.tenant_id}:{self.object_id}"


def parse_account_id(external_auth_id: str) -> AccountId:
    tenant_id, object_id = external_auth_id.split(":")
    return AccountId(UUID(tenant_id), UUID(object_id))


@dataclass(frozen=True)
class EntraIdentity:
    account_id: AccountId
    email: str
    display_name: str
    is_email_domain_verified: bool
    is_guest: bool


def get_key_id(id_token: str) -> str | None:
    try:
        return jws.extract_compact(id_token.encode()).headers().get("kid")
    except (JoseError, ValueError) as error:
        raise InvalidIdTokenError from error


def validate_id_token(
    id_token: str, *, key_set: KeySet, issuer_template: str, client_id: str, nonce: str
) -> EntraIdentity:
    try:
        token = jwt.decode(id_token, key_set, algorithms=["RS256"])
        jwt.JWTClaimsRegistry(
            leeway=CLOCK_SKEW_SECONDS,
            iss={"essential": True},
            aud={"essential": True, "value": client_id},
            exp={"essential": True},
            nonce={"essential": True, "value": nonce},
            tid={"essential": True},
            oid={"essential": True},
        ).validate(token.claims)
        identity = _parse_identity(token.claims)
        key_issuer = key_set.get_by_kid(token.header.get("kid")).get("issuer") or issuer_template
        for template in (issuer_template, str(key_issuer)):
            if (
                template.replace(TENANT_PLACEHOLDER, str(identity.account_id.tenant_id))
                != token.claims["iss"]
            ):
                raise InvalidClaimError("iss")
    except (JoseError, ValueError) as error:
        logger.warning("id_token_rejected", reason=str(error))
        raise InvalidIdTokenError from error
    return identity


def _parse_identity(claims: jwt.Claims) -> EntraIdentity:
    # Accounts without a mail attribute have no email claim; xms_edov covers only that claim.
    email = str(claims.get("email") or claims.get("preferred_username") or "")
    is_domain_verified = str(claims.get("xms_edov")).lower() in {"true", "1"}
    return EntraIdentity(
        account_id=AccountId(UUID(str(claims["tid"])), UUID(str(claims["oid"]))),
        email=email,
        display_name=clean_text(str(claims.get("name") or email)),
        is_email_domain_verified=bool(claims.get("email")) and is_domain_verified,
        is_guest=str(claims.get("acct")) == "1" or claims.get("idp", claims["iss"]) != claims["iss"],
    )
