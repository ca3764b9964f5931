from datetime import timedelta

from app.jobs import JobDefinition
from app.services.chat.leases import fail_interrupted_replies
from app.services.memories.extraction import enqueue_idle_conversations, extract_memories

JOBS = [
    JobDefinition(extract_memories),
    JobDefinition(enqueue_idle_conversations, interval=timedelta(seconds=30)),
    JobDefinition(fail_interrupted_replies, interval=timedelta(seconds=15)),
]
