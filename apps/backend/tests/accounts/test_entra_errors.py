import pytest

from app.integrations.entra_errors import EntraError, raise_for_entra_error


@pytest.mark.parametrize(
    ("oauth_error", "description", "expected_code"),
    [
        ("access_denied", None, "consent_denied"),
        ("consent_required", "AADSTS65004: Declined.", "consent_denied"),
        ("invalid_grant", "AADSTS65001: No consent.", "admin_consent_required"),
        ("access_denied", "AADSTS90094: Admin permission.", "admin_consent_required"),
        ("invalid_grant", "AADSTS700082: Inactivity.", "authorization_expired"),
        ("interaction_required", "AADSTS50076: Multi-factor.", "authorization_expired"),
        ("invalid_grant", "AADSTS50057: Disabled.", "account_blocked"),
        ("invalid_grant", "AADSTS53003: Conditional Access.", "account_blocked"),
        ("invalid_client", "AADSTS7000222: Secret expired.", "microsoft_misconfigured"),
        ("invalid_grant", "AADSTS700016: Unknown application.", "microsoft_misconfigured"),
        ("temporarily_unavailable", None, "microsoft_unavailable"),
        ("new_error", "AADSTS650041: Starts like 65004.", "microsoft_unavailable"),
    ],
)
def test_error_response_maps_to_its_remedy(oauth_error, description, expected_code):
    with pytest.raises(EntraError) as raised:
        raise_for_entra_error({"error": oauth_error, "error_description": description})

    assert raised.value.code == expected_code
