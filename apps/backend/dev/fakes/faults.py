from collections import Counter
from typing import Literal

Fault = Literal[
    # Submission, through Graph and through SMTP
    "send_delivered_then_504",
    "send_lost_then_504",
    "send_rejected",
    "send_throttled",
    # Graph
    "throttled",
    "graph_unavailable",
    "delta_expired",
    "update_conflict",
    "mailbox_not_enabled",
    "access_token_rejected",
    # Token endpoint
    "token_revoked",
    "token_endpoint_unavailable",
    "client_secret_expired",
    # ID tokens
    "wrong_issuer",
    "wrong_audience",
    "wrong_nonce",
    "wrong_signature",
    "expired_id_token",
    # SMTP
    "smtp_auth_disabled",
    "relay_rejected",
]


class Faults:
    """Counts the failures that remain for each fault and account."""

    def __init__(self) -> None:
        self._remaining_counts: Counter[tuple[Fault, str | None]] = Counter()

    def arm(self, fault: Fault, email: str | None = None, failure_count: int = 1) -> None:
        """Without `email` the fault applies to every account. A `failure_count` of 0 disarms it."""
        self._remaining_counts[fault, email and email.lower()] = failure_count

    def consume(self, fault: Fault, email: str | None) -> bool:
        for key in ((fault, email and email.lower()), (fault, None)):
            if self._remaining_counts[key] > 0:
                self._remaining_counts[key] -= 1
                return True
        return False
