from datetime import timedelta

from app.jobs import JobDefinition, JobQueueName
from app.services.triage.jobs import enqueue_overdue_triage, triage_mail_backlog, triage_pending_mail

JOBS = [
    JobDefinition(triage_pending_mail),
    JobDefinition(triage_mail_backlog, queue=JobQueueName.BACKFILL),
    JobDefinition(enqueue_overdue_triage, interval=timedelta(seconds=30)),
]
