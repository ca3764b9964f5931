"""Server settings, read from the environment."""

from typing import Annotated, Literal

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_list(value: str | list[str]) -> list[str]:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def _normalize_base_url(value: str) -> str:
    return str(HttpUrl(value)).rstrip("/")


def _validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]
FernetKey = Annotated[SecretStr, AfterValidator(_validate_fernet_key)]


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, str_strip_whitespace=True)

    database_url: SecretStr


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    broker_url: SecretStr
    public_url: BaseUrl
    app_redirect_urls: Annotated[list[str], NoDecode, BeforeValidator(_split_list)] = [
        "clearday://auth/callback"
    ]

    session_secret: SecretStr = Field(min_length=32)
    token_encryption_keys: Annotated[
        list[FernetKey], NoDecode, BeforeValidator(_split_list), Field(min_length=1)
    ]

    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None

    microsoft_client_id: str
    microsoft_client_secret: SecretStr
    microsoft_authority_url: BaseUrl = "https://login.microsoftonline.com"
    graph_base_url: BaseUrl = "https://graph.microsoft.com/v1.0"

    mail_transport: Literal["graph", "smtp"] = "graph"
    mail_smtp_host: str = "smtp.office365.com"
    mail_smtp_port: int = 587

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_sender: str

    model_base_url: BaseUrl
    model_name: str
    model_api_key: SecretStr | None = None
    model_context_tokens: int = Field(default=16_384, ge=4_096)
    model_max_tokens_parameter: Literal["max_completion_tokens", "max_tokens"] = "max_completion_tokens"
    model_timeout_seconds: float = Field(default=60, gt=0)

    memory_idle_seconds: float = Field(default=300, ge=0)


def load_settings() -> Settings:
    """Return the settings, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {'not set' if detail['type'] == 'missing' else detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n  ".join(["Clearday cannot start; see .env.example for:", *problems])) from None
