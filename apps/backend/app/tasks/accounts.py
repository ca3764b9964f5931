from datetime import timedelta

from app.jobs import JobDefinition
from app.services.authorization_flows import prune_authorization_flows
from app.services.invite_emails import enqueue_undelivered_invites, send_invite_email

JOBS = [
    JobDefinition(send_invite_email),
    JobDefinition(enqueue_undelivered_invites, interval=timedelta(minutes=1)),
    JobDefinition(prune_authorization_flows, interval=timedelta(minutes=15)),
]
