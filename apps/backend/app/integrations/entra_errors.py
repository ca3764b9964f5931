"""Entra ID error responses, grouped by who can resolve them."""

import re
from collections.abc import Mapping

import structlog

from app.errors import AppError

logger = structlog.get_logger()

AADSTS_CODE_PATTERN = re.compile(r"AADSTS(\d{1,10})")


class EntraError(AppError):
    status_code = 400
    aadsts_code: int | None = None


class ConsentDeniedError(EntraError):
    code = "consent_denied"
    message = "The user declined the authorization request."


class AdminConsentRequiredError(EntraError):
    code = "admin_consent_required"
    message = "A tenant administrator must consent to the requested permissions."


class AccountBlockedError(EntraError):
    code = "account_blocked"
    message = "The account is disabled, unassigned, or blocked by a Conditional Access policy."


class AuthorizationExpiredError(EntraError):
    code = "authorization_expired"
    message = "The authorization is expired, revoked or already used. Restart the flow."


class InvalidIdTokenError(EntraError):
    code = "invalid_id_token"
    message = "The ID token failed validation."


class EntraMisconfiguredError(EntraError):
    status_code = 503
    code = "microsoft_misconfigured"
    message = "Entra ID rejected the app registration. The operator must run check-config."


class EntraUnavailableError(EntraError):
    status_code = 503
    code = "microsoft_unavailable"
    message = "Entra ID is unavailable. Retry the request."


AADSTS_CODES_BY_ERROR_CLASS: dict[type[EntraError], set[int]] = {
    EntraMisconfiguredError: {50011, 70011, 700016, 7000215, 7000222},
    AdminConsentRequiredError: {65001, 90094, 90095},
    AccountBlockedError: {50057, 50105, 53003},
    ConsentDeniedError: {65004},
    AuthorizationExpiredError: {50076, 50078, 50079, 50173, 54005, 70008, 70043, 501481, 700082},
}

ERROR_CLASSES_BY_OAUTH_ERROR: dict[str, type[EntraError]] = {
    "access_denied": ConsentDeniedError,
    "consent_required": AdminConsentRequiredError,
    "interaction_required": AuthorizationExpiredError,
    "invalid_grant": AuthorizationExpiredError,
    "login_required": AuthorizationExpiredError,
    "invalid_client": EntraMisconfiguredError,
    "invalid_request": EntraMisconfiguredError,
    "invalid_resource": EntraMisconfiguredError,
    "invalid_scope": EntraMisconfiguredError,
    "unauthorized_client": EntraMisconfiguredError,
    "unsupported_response_type": EntraMisconfiguredError,
}


def raise_for_entra_error(response: Mapping[str, object]) -> None:
    """Raise the matching `EntraError` if a redirect or token `response` has an `error` field."""
    if "error" not in response:
        return
    oauth_error = str(response["error"])
    # Redirect errors have no error_codes field, and token errors repeat it in the description.
    code_match = AADSTS_CODE_PATTERN.search(str(response.get("error_description")))
    aadsts_code = int(code_match[1]) if code_match else None
    logger.warning(
        "entra_error",
        oauth_error=oauth_error,
        aadsts_code=aadsts_code,
        correlation_id=response.get("correlation_id"),
    )
    error = _get_error_class(oauth_error, aadsts_code)()
    error.aadsts_code = aadsts_code
    raise error


def _get_error_class(oauth_error: str, aadsts_code: int | None) -> type[EntraError]:
    for error_class, known_codes in AADSTS_CODES_BY_ERROR_CLASS.items():
        if aadsts_code in known_codes:
            return error_class
    # An unknown error counts as transient, so that it never discards a user's refresh token.
    return ERROR_CLASSES_BY_OAUTH_ERROR.get(oauth_error, EntraUnavailableError)
