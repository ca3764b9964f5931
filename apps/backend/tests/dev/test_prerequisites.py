import pytest

from dev.mail_loading import load_mail_directory
from dev.serving import LOOPBACK_ADDRESS, create_listener, get_listener_port
from dev.stack.prerequisites import require_database, reserve_port
from dev.stack.settings import StackSettings


def test_occupied_port_names_the_variable_that_changes_it():
    with create_listener() as listener, pytest.raises(SystemExit, match=r"is in use.*API_PORT"):
        reserve_port("API_PORT", LOOPBACK_ADDRESS, get_listener_port(listener))


def test_missing_postgresql_is_reported_in_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL.*DATABASE_URL.*$"):
        require_database(f"postgresql:///clearday?host={tmp_path}", resets_database=False)


def test_directory_without_mail_is_named(tmp_path, fakes):
    with pytest.raises(SystemExit, match=r"contains no \.eml file"):
        load_mail_directory(fakes.url, "sam@contoso.example", tmp_path)


@pytest.mark.parametrize(
    ("public_url", "expected_address"), [(None, "127.0.0.1"), ("http://192.0.2.1:8000", "0.0.0.0")]
)
def test_stack_leaves_loopback_only_for_a_lan_address(public_url, expected_address):
    assert StackSettings(public_url=public_url).listen_address == expected_address
