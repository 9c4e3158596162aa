import pytest

from haulslip.config import Settings, SettingsError, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///haulslip",
    "JWT_SECRET": "s" * 32,
    "MEDIA_DIR": "media",
}


@pytest.fixture
def load_with(monkeypatch):
    def load(**variables):
        for name, value in (REQUIRED_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings(Settings)

    return load


def test_defaults_are_safe(load_with):
    settings = load_with()

    assert (settings.smtp_security, settings.cors_origins) == ("starttls", [])
    assert settings.bcrypt_rounds == 12


@pytest.mark.parametrize(
    ("variables", "expected_text"),
    [
        ({"JWT_SECRET": ""}, "JWT_SECRET is not set"),
        ({"JWT_SECRET": "s" * 31}, "JWT_SECRET must have at least 32 bytes"),
        ({"DATABASE_URL": "mysql://db"}, "DATABASE_URL must start with postgresql://"),
        ({"SMTP_HOST": "127.0.0.1"}, "SMTP_HOST and SMTP_FROM must be set together"),
        ({"SMTP_USERNAME": "mailer"}, "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
        ({"SMTP_SECURITY": "ssl"}, "SMTP_SECURITY Input should be 'starttls', 'tls' or 'none'"),
    ],
)
def test_invalid_setting_is_named(load_with, variables, expected_text):
    with pytest.raises(SettingsError, match=expected_text):
        load_with(**variables)


def test_error_does_not_print_a_secret(load_with):
    with pytest.raises(SettingsError) as error:
        load_with(JWT_SECRET="short-secret")

    assert "short-secret" not in str(error.value)
