FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1
WORKDIR /srv/clearday

COPY requirements.txt .
RUN pip install --no-cache-dir --require-hashes --requirement requirements.txt

COPY alembic.ini .
COPY migrations migrations
COPY app app

RUN useradd --system --uid 10001 clearday
USER clearday

EXPOSE 8000
CMD ["uvicorn", "app.main:api", "--host", "0.0.0.0", "--port", "8000", "--timeout-graceful-shutdown", "60"]
