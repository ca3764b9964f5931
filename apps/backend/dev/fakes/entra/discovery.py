from fastapi import APIRouter, Request

from dev.fakes.schema import JsonObject
from dev.fakes.services import Fakes

router = APIRouter()


def get_authority_url(request: Request) -> str:
    """Is an HTTPS address for msal, whose routing client sends `X-Forwarded-Proto`."""
    return str(request.base_url).rstrip("/")


def get_published_issuer(request: Request, tenant: str) -> str:
    issuer_tenant = "{tenantid}" if tenant in ("organizations", "common") else tenant
    return f"{get_authority_url(request)}/{issuer_tenant}/v2.0"


@router.get("/{tenant}/v2.0/.well-known/openid-configuration")
async def get_openid_configuration(fakes: Fakes, request: Request, tenant: str) -> JsonObject:
    tenant_url = f"{get_authority_url(request)}/{tenant}"
    return {
        "issuer": get_published_issuer(request, tenant),
        "authorization_endpoint": f"{fakes.url}/{tenant}/oauth2/v2.0/authorize",
        "token_endpoint": f"{tenant_url}/oauth2/v2.0/token",
        "jwks_uri": f"{tenant_url}/discovery/v2.0/keys",
        "response_types_supported": ["code"],
        "subject_types_supported": ["pairwise"],
        "id_token_signing_alg_values_supported": ["RS256"],
        "token_endpoint_auth_methods_supported": ["client_secret_post"],
    }


@router.get("/{tenant}/discovery/v2.0/keys")
async def list_signing_keys(fakes: Fakes, request: Request, tenant: str) -> JsonObject:
    return {"keys": fakes.signing_keys.list_public_keys(get_published_issuer(request, tenant))}
