# A single-host deployment. Settings come from .env; see docs/deployment.md.
name: clearday

x-server: &server
  build: apps/backend
  env_file: .env
  environment: &server-environment
    DATABASE_URL: postgresql://clearday:${POSTGRES_PASSWORD}@postgres/clearday
    BROKER_URL: redis://redis:6379/0
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy
  restart: unless-stopped
  stop_grace_period: 75s

x-worker: &worker
  <<: *server
  environment:
    <<: *server-environment
    PROMETHEUS_MULTIPROC_DIR: /run/metrics
  tmpfs:
    - /run/metrics:mode=1777

services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: clearday
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    command: postgres -c max_connections=200
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username clearday
      interval: 5s
      retries: 12
    restart: unless-stopped

  # PostgreSQL holds the job state, so Redis needs no volume.
  redis:
    image: redis:7
    healthcheck:
      test: redis-cli ping
      interval: 5s
    restart: unless-stopped

  migrate:
    <<: *server
    command: alembic upgrade head
    depends_on:
      postgres:
        condition: service_healthy
    restart: 'no'

  api:
    <<: *server
    environment:
      <<: *server-environment
      # Docker's address pools, through which the host's reverse proxy connects.
      FORWARDED_ALLOW_IPS: 172.16.0.0/12,192.168.0.0/16
    ports:
      - '127.0.0.1:8000:8000'
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"
      interval: 10s

  worker:
    <<: *worker
    command: celery --app app.worker worker --queues default --concurrency 4 --without-gossip --without-mingle

  backfill-worker:
    <<: *worker
    command: celery --app app.worker worker --queues backfill --concurrency 2 --without-gossip --without-mingle

  scheduler:
    <<: *server
    command: celery --app app.worker beat --schedule /tmp/celerybeat-schedule

volumes:
  postgres-data:
