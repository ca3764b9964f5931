from datetime import timedelta

from app.jobs import JobDefinition
from app.services.changes import prune_deletions
from app.services.notes.saving import prune_save_receipts
from app.services.rate_limits import prune_rate_limit_windows
from app.services.sessions import prune_sessions

JOBS = [
    JobDefinition(prune_deletions, interval=timedelta(hours=6)),
    JobDefinition(prune_rate_limit_windows, interval=timedelta(hours=1)),
    JobDefinition(prune_save_receipts, interval=timedelta(hours=6)),
    JobDefinition(prune_sessions, interval=timedelta(hours=6)),
]
