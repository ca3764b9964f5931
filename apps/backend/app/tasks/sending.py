from datetime import timedelta

from app.jobs import JobDefinition
from app.services.sending.delivery import deliver_draft
from app.services.sending.reconciliation import reconcile_draft
from app.services.sending.recovery import enqueue_due_drafts
from app.services.sending.retention import erase_sent_drafts, prune_uploads

JOBS = [
    JobDefinition(deliver_draft),
    JobDefinition(reconcile_draft),
    JobDefinition(enqueue_due_drafts, interval=timedelta(seconds=10)),
    JobDefinition(erase_sent_drafts, interval=timedelta(hours=6)),
    JobDefinition(prune_uploads, interval=timedelta(hours=6)),
]
