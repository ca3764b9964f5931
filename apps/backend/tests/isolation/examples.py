"""Valid requests for the operations that need more than path parameters, keyed by operation id.

An example holds keyword arguments for httpx, and names the owner's records wherever the route takes an id.
"""

from uuid import uuid4

from tests.accounts.helpers import build_start_body

PUBLIC_OPERATION_IDS = {
    "complete_sign_in",
    "get_liveness",
    "get_readiness",
    "receive_microsoft_response",
    "show_admin_consent_result",
    "start_sign_in",
}
# Its single-use code cannot be an example. tests/accounts/test_mail_consent.py sends another user's code.
OPERATION_IDS_WITHOUT_SUCCESS = {"complete_mail_consent"}


def build_draft(**fields):
    return {
        "json": {"id": str(uuid4()), "to": ["sam@partner.example"], "subject": "Hi", "bodyHtml": "Hi"}
        | fields
    }


def build_examples(ids):
    email_id = ids["email_id"]
    return {
        "complete_mail_consent": [{"json": {"code": "unknown", "codeVerifier": "v" * 43}}],
        "create_ai_draft": [
            {"json": {"instruction": "Agree to the budget", "replyToEmailId": email_id}},
            {"json": {"instruction": "Pass on the budget", "forwardEmailId": email_id}},
            {"json": {"instruction": "Ask about the budget"}},
        ],
        "create_invite": [{"json": {"email": "new@contoso.example", "role": "admin"}}],
        "create_memory": [{"json": {"id": ids["memory_id"], "fact": "Replaced"}}],
        "get_analytics": [{}, {"params": {"org": 1}}],
        "list_emails": [{"params": {"segment": "all"}}, {"params": {"segment": "all", "q": "budget"}}],
        "list_notes": [{}, {"params": {"conversationId": ids["conversation_id"]}}],
        "rename_conversation": [{"json": {"title": "Replaced"}}],
        "save_note": [
            {"json": {"title": "Replaced", "bodyHtml": "Replaced", "conversationId": ids["conversation_id"]}}
        ],
        "save_sender_rule": [{"json": {"triage": "needs_action"}}],
        "send_draft": [
            build_draft(id=ids["draft_id"]),
            build_draft(replyToEmailId=email_id),
            build_draft(lastSeenEmailId=email_id),
            build_draft(forwardEmailId=email_id, excludedAttachmentIds=[ids["attachment_id"]]),
            build_draft(uploadIds=[ids["upload_id"]]),
        ],
        "send_message": [
            {"json": {"id": ids["message_id"], "content": "What is the budget?"}},
            {
                "json": {
                    "id": str(uuid4()),
                    "content": "Prepare me for the budget",
                    "eventId": ids["event_id"],
                }
            },
        ],
        "start_mail_consent": [{"json": build_start_body()}],
        "submit_feedback": [{"json": {"id": ids["feedback_id"], "type": "bug", "text": "Replaced text"}}],
        "update_email": [{"json": {"isRead": True, "handled": True}}],
        "update_email_triage": [{"json": {"triage": "needs_action"}}],
        "update_emails": [{"json": {"ids": [email_id], "handled": True}}],
        "update_member": [{"json": {"role": "admin"}}],
        "update_memory": [{"json": {"fact": "Replaced again"}}],
        "update_profile": [{"json": {"signature": "Replaced"}}],
        "upload_file": [{"files": {"file": ("replaced.txt", "Replaced")}}],
    }
