import subprocess
import sys

from alembic import command

from app.database.migrations import build_alembic_config


def test_production_entry_point_names_its_missing_settings():
    result = subprocess.run([sys.executable, "-c", "import app.main"], env={}, capture_output=True, text=True)

    assert result.returncode == 1
    assert "DATABASE_URL: not set" in result.stderr
    assert "SESSION_SECRET: not set" in result.stderr


def test_migrations_match_the_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


async def test_health_is_ok_when_the_database_is_reachable(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.status_code == 200
