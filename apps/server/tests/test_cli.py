from typer.testing import CliRunner

from dev.databases import replace_database_name
from liaise.cli import cli


def invoke_cli(command, **environment):
    return CliRunner().invoke(cli, [command], env=environment)


def test_migrate_can_be_repeated(settings):
    assert invoke_cli("migrate", DATABASE_URL=settings.database_url).exit_code == 0


def test_migrate_reports_a_missing_database_in_one_line(settings):
    database_url = replace_database_name(settings.database_url, "liaise_missing")
    [line] = invoke_cli("migrate", DATABASE_URL=database_url).output.splitlines()
    assert "DATABASE_URL" in line


def test_serve_names_a_weak_secret_key(settings):
    result = invoke_cli("serve", DATABASE_URL=settings.database_url, SECRET_KEY="short")
    assert result.exit_code == 1
    assert "SECRET_KEY" in result.output
