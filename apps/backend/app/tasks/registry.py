from app.tasks import accounts, assistant, mail, maintenance, sending, triage

JOB_DEFINITIONS = [
    *accounts.JOBS,
    *assistant.JOBS,
    *mail.JOBS,
    *maintenance.JOBS,
    *sending.JOBS,
    *triage.JOBS,
]
