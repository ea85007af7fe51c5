import pytest

from chalkline.app import create_app


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/chalkline")
    monkeypatch.setenv("UPLOAD_DIRECTORY", str(tmp_path))


def test_server_refuses_to_start_without_a_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match=r"^Environment variable SECRET_KEY: Field required$"):
        create_app()


def test_server_refuses_to_start_with_a_short_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32"):
        create_app()
