import os
from urllib.parse import urlsplit

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.config.settings import BaseUrl, Settings, load_settings
from dev.context import build_fake_environment
from dev.flows import APP_REDIRECT_URL
from dev.serving import LOOPBACK_ADDRESS


class StackSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, str_strip_whitespace=True)

    database_url: str = Field(default="postgresql:///clearday_dev", pattern=r"^postgres(ql)?://[^/]*/[^/?]")
    broker_url: str | None = None
    api_port: int = Field(default=8000, ge=1, le=65535)
    fake_services_port: int = Field(default=8001, ge=1, le=65535)
    preview_url: BaseUrl = "http://localhost:8081"
    public_url: BaseUrl | None = None
    """The API's address on the LAN. Setting it exposes the API and the fakes to phones."""
    seed_data: bool = True
    worker_concurrency: int = Field(default=3, ge=1)

    @property
    def api_url(self) -> str:
        return self.public_url or f"http://localhost:{self.api_port}"

    @property
    def fakes_url(self) -> str:
        return f"http://{urlsplit(self.api_url).hostname}:{self.fake_services_port}"

    @property
    def listen_address(self) -> str:
        is_local = urlsplit(self.api_url).hostname in ("localhost", LOOPBACK_ADDRESS)
        return LOOPBACK_ADDRESS if is_local else "0.0.0.0"

    @property
    def preview_origins(self) -> list[str]:
        """The preview is also reachable under the numeric loopback address."""
        return sorted({self.preview_url, self.preview_url.replace("//localhost", f"//{LOOPBACK_ADDRESS}")})


def load_stack_settings() -> StackSettings:
    try:
        return StackSettings()
    except ValidationError as error:
        detail = error.errors()[0]
        raise SystemExit(f"{str(detail['loc'][0]).upper()} is invalid: {detail['msg']}.") from None


def load_server_settings(stack: StackSettings, smtp_port: int) -> Settings:
    """Loads the production settings from an environment in which every provider is a fake."""
    environment = build_fake_environment(stack.api_url, stack.fakes_url, smtp_port)
    if os.environ.get("MODEL_BASE_URL"):
        del environment["MODEL_BASE_URL"], environment["MODEL_NAME"]
    redirect_urls = [APP_REDIRECT_URL, *(f"{origin}/auth/callback" for origin in stack.preview_origins)]
    os.environ.update(
        environment,
        DATABASE_URL=stack.database_url,
        BROKER_URL=stack.broker_url or stack.database_url,
        APP_REDIRECT_URLS=",".join(redirect_urls),
    )
    return load_settings()
