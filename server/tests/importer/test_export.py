import csv
import shlex

import pytest
from hypothesis import given
from hypothesis import strategies as st
from typer.testing import CliRunner

from hangok.cli import app
from hangok.importer.tables.escaping import escape_text, unescape_cell


@pytest.fixture
def export_files(run_hangok, tmp_path):
    def export(name="export"):
        """Return the arguments of each printed import command."""
        lines = run_hangok("export", tmp_path / name).stdout.splitlines()
        return [shlex.split(line, comments=True)[1:] for line in lines]

    return export


def read_files(directory):
    return {path.name: path.read_text(encoding="utf-8-sig") for path in directory.iterdir()}


@pytest.mark.usefixtures("complete_catalog")
class TestCompleteCatalog:
    def test_files_import_without_a_change(self, run_hangok, export_files):
        outputs = [run_hangok(*command, "--remove-missing").stdout for command in export_files()]

        assert ["0 added, 0 changed, 0 removed" in output for output in outputs] == [True] * 8

    def test_files_import_after_a_song_was_removed(self, importer, run_hangok, export_files):
        importer.import_songs("TJ", [(1, "밤편지", "IU")], remove_missing=True)

        outputs = [run_hangok(*command).stdout for command in export_files()]

        assert ["0 added, 0 changed, 0 removed" in output for output in outputs] == [True] * 8

    def test_files_fill_an_empty_database(self, export_files, empty_database_url, tmp_path):
        for command in [["migrate"], *export_files(), ["export", str(tmp_path / "copy")]]:
            CliRunner().invoke(app, command, env={"HANGOK_DATABASE_URL": empty_database_url})

        assert read_files(tmp_path / "copy") == read_files(tmp_path / "export")

    def test_no_cell_is_a_formula(self, export_files, tmp_path):
        export_files()

        texts = read_files(tmp_path / "export").values()
        cells = [cell for text in texts for row in csv.reader(text.splitlines()) for cell in row]
        assert [cell for cell in cells if cell.startswith(("=", "+", "-", "@", "0310"))] == []

    def test_overwrites_no_file(self, run_hangok, tmp_path):
        (tmp_path / "charts.csv").write_text("mine")

        result = run_hangok("export", tmp_path)

        assert (result.exit_code, (tmp_path / "charts.csv").read_text()) == (1, "mine")


@given(text=st.text("'=+-@0:/.a", max_size=6))
def test_escaping_is_reversible(text):
    assert unescape_cell(escape_text(text)) == text
