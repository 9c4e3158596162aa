"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import Field, FilePath, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_JWT_SECRET_BYTES = 32


class SettingsError(Exception):
    """One or more environment variables are missing or invalid."""


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and the CLI need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return url


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    media_dir: Path
    cors_origins: Annotated[list[str], NoDecode] = []
    database_pool_size: int = Field(default=10, ge=4)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    smtp_host: str = ""
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str = ""
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_ca_file: FilePath | None = None
    mail_interval_seconds: float = Field(default=5, gt=0)

    @property
    def is_mail_enabled(self) -> bool:
        return bool(self.smtp_host)

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, secret: SecretStr) -> SecretStr:
        if len(secret.get_secret_value().encode()) < MIN_JWT_SECRET_BYTES:
            raise ValueError(f"must have at least {MIN_JWT_SECRET_BYTES} bytes")
        return secret

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, origins: object) -> object:
        if isinstance(origins, str):
            return [origin.strip().rstrip("/") for origin in origins.split(",") if origin.strip()]
        return origins

    @model_validator(mode="after")
    def validate_smtp_settings(self) -> Self:
        if bool(self.smtp_host) != bool(self.smtp_from):
            raise ValueError("SMTP_HOST and SMTP_FROM must be set together")
        if bool(self.smtp_username) != bool(self.smtp_password.get_secret_value()):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment. The error names each invalid variable, and never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for detail in error.errors():
            reason = "is not set" if detail["type"] == "missing" else detail["msg"]
            names = [str(name).upper() for name in detail["loc"]]
            lines.append("  " + " ".join([*names, reason.removeprefix("Value error, ")]))
        raise SettingsError("\n".join(lines)) from None
