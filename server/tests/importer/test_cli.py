import pytest
from typer.testing import CliRunner

from hangok.cli import app
from tests.support.import_driver import SONG_HEADER, build_song_rows


@pytest.fixture
def run_command(importer, run_hangok):
    def run(command, header, rows, *options):
        return run_hangok("import", command, importer.write_table(header, rows), *options)

    return run


def test_prints_the_summary(run_command):
    result = run_command("songs", SONG_HEADER, build_song_rows(2), "--brand", "tj")

    assert result.stdout.startswith("TJ songs: 2 added, 0 changed, 0 removed.\n")


def test_prints_the_new_version(run_command):
    result = run_command("songs", SONG_HEADER, build_song_rows(2), "--brand", "TJ")

    assert "The catalog is now at version 1." in result.stdout


def test_prints_a_warning_for_a_stray_date(run_command):
    rows = [(*row, "2022-09-01") for row in build_song_rows(110)]
    rows.append((6148, "女の意地", "西田佐知子", "2023-10-13"))

    result = run_command("songs", f"{SONG_HEADER},release_date", rows, "--brand", "TJ")

    assert "Warning: TJ 6148, '女の意地', has the release date 2023-10-13" in result.stdout


def test_prints_progress_to_stderr(run_command):
    result = run_command("songs", SONG_HEADER, build_song_rows(2), "--brand", "TJ")

    assert "Writing 2 songs" in result.stderr


def test_names_an_ignored_column(run_command):
    result = run_command("songs", f"{SONG_HEADER},작곡", build_song_rows(1), "--brand", "TJ")

    assert "Ignoring the unknown column '작곡'" in result.stderr


def test_dry_run_prints_the_summary(run_command):
    result = run_command("songs", SONG_HEADER, build_song_rows(2), "--brand", "TJ", "--dry-run")

    assert result.stdout.startswith("TJ songs: 2 added, 0 changed, 0 removed. Dry run")


def test_dry_run_prints_examples(run_command):
    result = run_command("songs", SONG_HEADER, [(1, "가시", "버즈")], "--brand", "TJ", "--dry-run")

    assert "Added songs: 1\n  TJ 1 가시 / 버즈\n" in result.stdout


def test_dry_run_writes_nothing(run_command, importer):
    run_command("songs", SONG_HEADER, build_song_rows(2), "--brand", "TJ", "--dry-run")

    assert importer.load_catalog().imported.songs == {}


def test_invalid_file_exits_with_status_1(run_command):
    result = run_command("songs", SONG_HEADER, [("일", "가시", "버즈")], "--brand", "TJ")

    assert result.exit_code == 1


def test_refusal_names_the_invalid_cell(run_command):
    result = run_command("songs", "곡번호,제목,가수", [("일", "가시", "버즈")], "--brand", "TJ")

    assert "Row 2, column '곡번호', value '일'" in result.stderr


def test_refuses_brand_that_is_not_latin(run_command):
    result = run_command("songs", SONG_HEADER, build_song_rows(1), "--brand", "금영")

    assert result.exit_code == 2


@pytest.mark.parametrize(
    ("command", "header", "row", "expected_output"),
    [
        ("charts", "브랜드,차트,순위,곡번호", ("TJ", "애창곡", 1, 1), "Chart entries: 1 added"),
        ("aliases", "가수,별칭", ("방탄소년단", "BTS"), "Aliases: 1 added"),
        ("lyrics", "브랜드,곡번호,가사", ("TJ", 1, "아리랑"), "Lyrics: 1 added"),
    ],
)
def test_imports_other_tables(run_command, importer, command, header, row, expected_output):
    importer.import_songs("TJ", build_song_rows(1))

    assert run_command(command, header, [row]).stdout.startswith(expected_output)


def test_summary_fits_a_terminal_that_lacks_a_letter(importer, database_url):
    file_path = importer.write_table(SONG_HEADER, [(1, "가시", "버즈")])
    arguments = ["import", "songs", str(file_path), "--brand", "TJ"]

    result = CliRunner("latin-1").invoke(app, arguments, env={"HANGOK_DATABASE_URL": database_url})

    assert result.exit_code == 0
