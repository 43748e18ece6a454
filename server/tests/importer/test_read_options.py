import openpyxl
import pytest

from tests.support.import_driver import build_song_rows


@pytest.fixture
def run_import(run_hangok, tmp_path):
    def run(command, content, *options, file_name="list.txt"):
        if content is not None:
            (tmp_path / file_name).write_bytes(
                content.encode() if isinstance(content, str) else content
            )
        return run_hangok("import", command, tmp_path / file_name, "--brand", "KY", *options)

    return run


def load_songs(importer):
    songs = importer.load_catalog().imported.songs.values()
    return [(song.number, song.title, song.artist) for song in songs]


@pytest.mark.parametrize(
    ("content", "options"),
    [
        ("가는 세월^서유석^103^\n", ["--columns", "title,artist,number", "--delimiter", "^"]),
        ("가는 세월^서유석^103^\n", ["--columns", "제목,가수,곡번호"]),
        ("CANTOR;COD;TITULO\n서유석;103;가는 세월\n", ["--columns", "artist,number,title"]),
        ("1,103,가는 세월,서유석,1977\n", ["--columns", ",number,title,artist"]),
        ('[{"a": "가는 세월", "b": 103, "c": "서유석"}]', ["--columns", "title,number,artist"]),
        ("number~title~artist\n103~가는 세월~서유석\n", ["--delimiter", "~"]),
        ("number,title,artist\n103,가는 세월,서유석\n".encode("johab"), ["--encoding", "johab"]),
    ],
)
def test_options_describe_the_file(run_import, importer, content, options):
    run_import("songs", content, *options)

    assert load_songs(importer) == [(103, "가는 세월", "서유석")]


def test_sheet_selects_one_of_several_tables(run_import, importer, tmp_path):
    workbook = openpyxl.Workbook()
    for name, song in [("3월", [1, "가시", "버즈"]), ("4월", [2, "좋니", "윤종신"])]:
        worksheet = workbook.create_sheet(name)
        worksheet.append(["곡번호", "제목", "가수"])
        worksheet.append(song)
    workbook.save(tmp_path / "songs.xlsx")

    run_import("songs", None, "--sheet", "4월", file_name="songs.xlsx")

    assert load_songs(importer) == [(2, "좋니", "윤종신")]


@pytest.mark.parametrize(
    ("content", "expected_texts"),
    [
        ("CANTOR;COD;TITULO\n", ["reads: 'CANTOR', 'COD', 'TITULO'", "--columns"]),
        ("가는 세월^서유석^103^\n", ["reads: '가는 세월', '서유석', '103', ''", "--columns"]),
        ("number~title\n", ["reads: 'number~title'", "--delimiter"]),
    ],
)
def test_refusal_shows_the_first_row_and_an_option(run_import, content, expected_texts):
    message = run_import("songs", content).stderr

    assert [text for text in expected_texts if text not in message] == []


@pytest.mark.parametrize("columns", ["title,artist", "number,titel"])
def test_refuses_missing_or_unknown_column_names(run_import, columns):
    assert "--columns takes number" in run_import("songs", "1,가시\n", "--columns", columns).stderr


@pytest.mark.parametrize(
    "options", [["--delimiter", "ab"], ["--encoding", "klingon"], ["--chart", "popular"]]
)
def test_refuses_an_invalid_option(run_import, options):
    assert run_import("songs", "number,title\n", *options).exit_code == 2


def test_chart_file_takes_its_brand_and_chart_from_options(run_import, importer):
    importer.import_songs("KY", build_song_rows(2))

    run_import("charts", "순위,곡번호,곡제목,가수\n1,2,Song 2,Song artist\n", "--chart", "인기곡")

    assert importer.load_derived("ky-2").popular_rank == 1


def test_refusal_of_a_chart_file_names_the_missing_option(run_import):
    assert "pass --chart" in run_import("charts", "순위,곡번호\n1,2\n").stderr


def test_reports_all_unknown_numbers(run_import):
    rows = "".join(f"{rank},{500 + rank}\n" for rank in range(1, 31))

    result = run_import("charts", f"순위,곡번호\n{rows}", "--chart", "popular")

    assert result.stderr.count("has no song with this number") == 30
