import csv
import io
import unicodedata
from datetime import date, time

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from hangok.importer.errors import ImportRefusedError
from hangok.importer.songs import SongRow
from hangok.importer.tables import decoding, delimited, grids, table
from hangok.importer.tables.table import read_table

HEADER = "number,title,artist,release_date\n"
BODY = "48879,밤편지,아이유,2017-03-24\n1102,사랑했지만,김광석,\n"
CLEAN_TEXT = HEADER + BODY
EXPECTED_ROWS = [
    (48879, "밤편지", "아이유", date(2017, 3, 24)),
    (1102, "사랑했지만", "김광석", None),
]
WORKSHEET_HEADER = ["곡번호", "제목", "가수", "발매일"]


def read_rows(file_path):
    rows = (row for _, row in read_table(file_path, SongRow))
    return [(row.number, row.title, row.artist, row.release_date) for row in rows]


def write_text(directory, text, encoding="utf-8"):
    file_path = directory / "songs.csv"
    file_path.write_bytes(text.encode(encoding))
    return file_path


def write_workbook(directory, *worksheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in worksheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    workbook.save(directory / "songs.xlsx")
    return directory / "songs.xlsx"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp949", "utf-16"])
def test_reads_encoding(tmp_path, encoding):
    assert read_rows(write_text(tmp_path, CLEAN_TEXT, encoding)) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace(",", " | "), id="padded vertical bars"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param("TJ 신곡 목록, 3월\n\n" + CLEAN_TEXT, id="title above the header"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n\n,,,\n"), id="empty rows"),
        pytest.param(CLEAN_TEXT + HEADER, id="repeated header"),
        pytest.param(CLEAN_TEXT + "\ufeff" + HEADER, id="concatenated file with a BOM"),
        pytest.param('"3월" 신곡\n' + CLEAN_TEXT, id="quotation marks above the header"),
        pytest.param("곡번호,제목,가수,발매일\n" + BODY, id="Korean header"),
        pytest.param("곡 번호,곡명,가수명,출시일\n" + BODY, id="Korean synonyms"),
        pytest.param("NUMBER,Title,Artist,Release Date\n" + BODY, id="header case"),
        pytest.param(CLEAN_TEXT.replace("\n", ",memo\n"), id="unknown column"),
        pytest.param(CLEAN_TEXT.replace(",\n", "\n"), id="trailing empty cell omitted"),
        pytest.param(CLEAN_TEXT.replace("48879", "48879.0"), id="number as float"),
        pytest.param(CLEAN_TEXT.replace("48879", '"48,879"'), id="thousands separator"),
        pytest.param(CLEAN_TEXT.replace("1102", "01102"), id="leading zero"),
        pytest.param(CLEAN_TEXT.replace("아이유", "\xa0아이유\u200b"), id="invisible characters"),
        pytest.param(CLEAN_TEXT.replace("아이유", "아이유\ufe0f"), id="variation selector"),
        pytest.param(CLEAN_TEXT.replace("밤편지", "\u202a밤\xad편지\u3164"), id="format marks"),
        pytest.param(CLEAN_TEXT.replace("밤편지", '"밤편지" '), id="space after a quoted cell"),
        pytest.param("no,song,singer,date\n" + BODY, id="common names"),
        pytest.param("No.," + HEADER + "1," + BODY.replace("\n1", "\n2,1"), id="row counter"),
        pytest.param(CLEAN_TEXT.removesuffix(",\n"), id="last row without its empty cell"),
        pytest.param(unicodedata.normalize("NFD", "곡번호,제목,가수,발매일\n" + BODY), id="NFD"),
        pytest.param(
            "가수,발매일,곡번호,제목\n아이유,2017-03-24,48879,밤편지\n김광석,,1102,사랑했지만",
            id="column order",
        ),
    ],
)
def test_reads_variant_like_the_clean_file(tmp_path, text):
    assert read_rows(write_text(tmp_path, text)) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "date_text",
    ["2017.3.24", "2017. 3. 24.", "2017/03/24", "20170324", "2017년 3월 24일", "2017-03-24 0:00"],
)
def test_reads_date_format(tmp_path, date_text):
    text = CLEAN_TEXT.replace("2017-03-24", date_text)

    assert read_rows(write_text(tmp_path, text)) == EXPECTED_ROWS


@given(
    title=st.text("가똠A1,;|\"'()", min_size=1, max_size=20),
    delimiter=st.sampled_from(delimited.DELIMITERS),
    encoding=st.sampled_from(decoding.ENCODINGS),
)
def test_title_survives_any_delimiter_and_encoding(tmp_path_factory, title, delimiter, encoding):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows([WORKSHEET_HEADER, [1, title, "", ""]])
    file_path = write_text(tmp_path_factory.mktemp("table"), buffer.getvalue(), encoding)

    assert read_rows(file_path) == [(1, title, "", None)]


def test_reads_utf8_that_is_also_valid_cp949(tmp_path):
    text = "number,title,artist\n1,Déjà Vu,TJ\n2,Déjà Vu,TJ\n3,Déjà Vu,TJ\n"

    assert read_rows(write_text(tmp_path, text))[0][1] == "Déjà Vu"


def test_keeps_the_joiner_of_an_emoji(tmp_path):
    [(_, title, *_)] = read_rows(write_text(tmp_path, HEADER + "1,👩\u200d🎤,가수,"))

    assert title == "👩\u200d🎤"


def test_reads_an_escaped_apostrophe(tmp_path):
    [(_, _, artist, _)] = read_rows(write_text(tmp_path, HEADER + "1,Returns,Poppin&#39Party,"))

    assert artist == "Poppin'Party"


def test_reads_workbook_with_a_cover_sheet_and_a_title_row(tmp_path):
    file_path = write_workbook(
        tmp_path, [["안내"]], [["3월"], [], WORKSHEET_HEADER, *EXPECTED_ROWS]
    )

    assert read_rows(file_path) == EXPECTED_ROWS


def test_repeats_a_cell_that_is_merged_across_rows(tmp_path):
    file_path = write_workbook(tmp_path, [WORKSHEET_HEADER, [1, "가시", "버즈"], [2, "겁쟁이"]])
    workbook = openpyxl.load_workbook(file_path)
    workbook.active.merge_cells("C2:C3")
    workbook.save(file_path)

    assert read_rows(file_path)[1] == (2, "겁쟁이", "버즈", None)


def test_reads_numeric_workbook_cells_as_text(tmp_path):
    file_path = write_workbook(tmp_path, [WORKSHEET_HEADER, [7.0, 8282, "다비치", 20090227]])

    assert read_rows(file_path) == [(7, "8282", "다비치", date(2009, 2, 27))]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("12a,가시,버즈,", "Row 4, column 'number', value '12a'"),
        ("98.000,가시,버즈,", "Row 4, column 'number', value '98.000'"),
        ("0,가시,버즈,", "Row 4, column 'number', value '0'"),
        ("1,,버즈,", "Row 4, column 'title', value ''"),
        ("1,#NAME?,버즈,", "Row 4, column 'title', .*formula error"),
        ("1,가\x00시,버즈,", "Row 4, column 'title', .*control character"),
        (f"1,{'가' * 201},버즈,", "Row 4, column 'title', .*200 characters"),
        ("1,가시,버즈,03/04/2005", "Row 4, column 'release_date', value '03/04/2005'"),
        ("1,가시,버즈,2005-02-30", "Row 4, column 'release_date', value '2005-02-30'"),
        ("1,스물다섯,스물하나,,", "Row 4, column '5', .*quote cells"),
        ("1,눈,코,입,태양,", "Row 4, column '5', value '태양'"),
        ('1,"가시,버즈,\n2,겁쟁이,버즈,', "Row 4 is malformed CSV"),
    ],
)
def test_refuses_invalid_row_with_its_location(tmp_path, row, expected_message):
    with pytest.raises(ImportRefusedError, match=expected_message):
        read_rows(write_text(tmp_path, CLEAN_TEXT + row))


def test_reports_the_first_ten_invalid_rows(tmp_path):
    with pytest.raises(ImportRefusedError, match=r"^(Row .*\n){10}Rows after row 11 were not"):
        read_rows(write_text(tmp_path, HEADER + "x,가시,버즈,\n" * 50))


def test_refuses_file_without_header(tmp_path):
    with pytest.raises(ImportRefusedError, match="No header row"):
        read_rows(write_text(tmp_path, BODY))


def test_refusal_names_the_required_column_in_korean(tmp_path):
    with pytest.raises(ImportRefusedError, match=r"number or 곡번호 \(required\)"):
        read_rows(write_text(tmp_path, "번호,제목,가수\n1,가시,버즈\n"))


def test_refuses_two_columns_for_one_field(tmp_path):
    with pytest.raises(ImportRefusedError, match="Row 1, column 'title', value '곡명'"):
        read_rows(write_text(tmp_path, "곡번호,제목,곡명\n1,가시,겁쟁이\n"))


@pytest.mark.parametrize(
    ("row", "encoding"),
    [
        ("1,Halo,Beyoncé,", "latin-1"),
        ("1,CORAÇÃO,Alcione,", "cp1252"),
        ("1,さくら,森山直太朗,", "shift_jis"),
        ("1,さくら,いきものがかり,", "euc_jp"),
        ("1,月亮代表我的心,邓丽君,", "gbk"),
    ],
)
def test_refuses_another_encoding(tmp_path, row, encoding):
    with pytest.raises(ImportRefusedError, match=r"not UTF-8, CP949 or UTF-16.*--encoding"):
        read_rows(write_text(tmp_path, f"{HEADER}{row}\n", encoding))


@pytest.mark.parametrize("title", ["さくら", "雪の華", "똠방각하", "ㅋㅋㅋ"])
def test_reads_cp949_with_japanese_or_rare_letters(tmp_path, title):
    rows = read_rows(write_text(tmp_path, f"{CLEAN_TEXT}3,{title},,\n", "cp949"))

    assert rows[-1][1] == title


@pytest.mark.parametrize(
    "title", ['"0"번의 사랑', '"넌 할 수 있어, 넌"라고 말해 주세요', "'99 서울"]
)
def test_quotation_marks_within_a_title_stay_text(tmp_path, title):
    assert read_rows(write_text(tmp_path, f'{HEADER}1,{title},"A,B",\n')) == [
        (1, title, "A,B", None)
    ]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("number,title,artist\n1,가시,버즈\n8890,너를", id="within the title"),
        pytest.param("number,title,artist\n8890,너를", id="only row"),
        pytest.param(CLEAN_TEXT + "8890,너를 위해,임재", id="other rows have their empty cells"),
        pytest.param(HEADER + "1,가시,버즈,2005-03-03\n" * 20 + "2,너,임재", id="long file"),
        pytest.param(CLEAN_TEXT + '8890,"너를, ', id="within quotation marks"),
    ],
)
def test_refuses_a_file_that_is_cut_in_its_last_row(tmp_path, text):
    with pytest.raises(ImportRefusedError, match="cut off"):
        read_rows(write_text(tmp_path, text))


@pytest.mark.parametrize("text", ["1,아리랑\n", "2,도라지\n1,아리랑"])
def test_last_row_may_omit_an_empty_artist(tmp_path, text):
    assert read_rows(write_text(tmp_path, HEADER + text))[-1] == (1, "아리랑", "", None)


@pytest.mark.parametrize("numbers", [[1, 2, 3], [3, 2, 1], [0, 1, 2], [*range(1, 30), 31]])
def test_refuses_a_row_counter_as_the_number(tmp_path, numbers):
    text = "no,title,artist\n" + "".join(f"{number},가시,버즈\n" for number in numbers)

    with pytest.raises(ImportRefusedError, match=r"(?s)counts the rows.*--columns number,title"):
        read_rows(write_text(tmp_path, text))


@pytest.mark.parametrize("numbers", [[101, 102, 103], [1, 2, 3, 615]])
def test_reads_machine_numbers_in_a_column_named_no(tmp_path, numbers):
    text = "no,title,artist\n" + "".join(f"{number},가시,버즈\n" for number in numbers)

    assert [row[0] for row in read_rows(write_text(tmp_path, text))] == numbers


def test_refuses_title_that_the_spreadsheet_converted_to_a_time(tmp_path):
    file_path = write_workbook(tmp_path, [WORKSHEET_HEADER, [1, time(11, 11), "태연"]])

    with pytest.raises(ImportRefusedError, match="Row 2, column '제목', value '11:11:00'"):
        read_rows(file_path)


def test_refuses_workbook_with_two_tables(tmp_path):
    with pytest.raises(ImportRefusedError, match="several tables"):
        read_rows(write_workbook(tmp_path, [WORKSHEET_HEADER], [WORKSHEET_HEADER]))


def test_refuses_damaged_workbook(tmp_path):
    file_path = write_text(tmp_path, CLEAN_TEXT).rename(tmp_path / "songs.xlsx")

    with pytest.raises(ImportRefusedError, match="not an XLSX workbook"):
        read_rows(file_path)


@pytest.mark.parametrize(
    ("module", "limit_name"),
    [
        (grids, "MAX_FILE_SIZE_BYTES"),
        (grids, "MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES"),
        (table, "MAX_ROW_COUNT"),
    ],
)
def test_refuses_file_over_a_limit(tmp_path, monkeypatch, module, limit_name):
    monkeypatch.setattr(module, limit_name, 2)

    with pytest.raises(ImportRefusedError, match=r"limit (is|of) 2"):
        read_rows(write_workbook(tmp_path, [WORKSHEET_HEADER, *EXPECTED_ROWS]))
