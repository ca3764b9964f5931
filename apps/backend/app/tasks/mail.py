from datetime import timedelta

from app.jobs import JobDefinition, JobQueueName
from app.services.mail.read_states import push_read_states
from app.services.mail.retention import prune_expired_mail
from app.services.mail.sync import backfill_mailbox, schedule_mailbox_syncs, sync_mailbox

JOBS = [
    JobDefinition(sync_mailbox),
    JobDefinition(backfill_mailbox, queue=JobQueueName.BACKFILL),
    JobDefinition(push_read_states),
    JobDefinition(schedule_mailbox_syncs, interval=timedelta(seconds=15)),
    JobDefinition(prune_expired_mail, queue=JobQueueName.BACKFILL, interval=timedelta(hours=1)),
]
