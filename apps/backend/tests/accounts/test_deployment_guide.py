from pathlib import Path

from app.config.settings import Settings

GUIDE_PATH = Path(__file__).parents[4] / "docs" / "deployment.md"


def test_guide_describes_every_setting():
    guide = GUIDE_PATH.read_text(encoding="utf-8")

    assert [name.upper() for name in Settings.model_fields if f"`{name.upper()}`" not in guide] == []
