from app.jobs import JobDefinition

JOBS: list[JobDefinition] = []
