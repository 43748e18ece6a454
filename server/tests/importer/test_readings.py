import pytest

from hangok.importer.readings.names import NameReader


def list_readings(name):
    return NameReader([name]).list_readings(name)


@pytest.mark.parametrize(
    ("name", "expected_reading"),
    [
        ("Dynamite", "다이너마이트"),
        ("Next Level", "넥스트 레블"),
        ("Cheer Up", "치어 업"),
        ("Heart Attack", "하트 어택"),
        ("Dancing Queen", "댄싱 퀸"),
        ("Beautiful", "뷰티풀"),
        ("Flash", "플래시"),
        ("I’m Sorry", "아임 소리"),
        ("BODYTALK", "보디토크"),
        ("Blueming", "블루밍"),
        ("7 rings", "세븐 링즈"),
        ("MORE & MORE", "모어 앤 모어"),
        ("사랑 Two", "사랑 투"),
        ("SG워너비", "에스지 워너비"),
        ("夜に駆ける", "요루니 카케루"),
        ("君の名は。", "키미노 나와"),
        ("東京へ", "토쿄에"),
        ("ｺﾈｸﾄ", "코네쿠토"),
        ("雨のMelody", "아메노 멜로디"),
    ],
)
def test_reads_a_name_in_hangul(name, expected_reading):
    assert list_readings(name)[0] == expected_reading


def test_reads_short_capitals_as_a_word_and_as_letters():
    assert list_readings("BAD") == ("배드", "비에이디")


@pytest.mark.parametrize(
    "name", ["밤편지", "2002", "!!!", "Anh nhớ em", "Ikaw lamang sinta", "亲亲我的宝贝"]
)
def test_has_no_reading_for_other_languages(name):
    assert list_readings(name) == ()


def test_gives_a_song_the_readings_of_its_title_and_artist(importer):
    importer.import_songs("TJ", [(1, "Sugar(Live)", "Maroon 5")])

    song = importer.load_derived("tj-1")

    assert (song.title_readings, song.performers[0].readings) == (("슈거",), ("머룬 파이브",))


def test_prefers_the_reading_that_a_list_gives_for_the_title(importer):
    rows = [(1, "Angel", "신화", "엔젤"), (2, "Angel", "윤미래", "")]
    importer.import_songs("TJ", rows, header="number,title,artist,title_aliases")

    assert importer.load_derived("tj-2").title_readings == ("엔젤",)


def test_does_not_share_a_translation_as_a_reading(importer):
    rows = [(1, "Fire", "방탄소년단", "불타오르네"), (2, "Fire", "2NE1", "")]
    importer.import_songs("TJ", rows, header="number,title,artist,title_aliases")

    assert importer.load_derived("tj-2").title_readings == ("파이어",)


@pytest.mark.parametrize(
    ("title", "expected_title"), [("夜に駆ける", "요루니 카케루"), ("童话", None)]
)
def test_shows_a_derived_reading_only_for_a_title_with_kana(importer, title, expected_title):
    importer.import_songs("TJ", [(1, title, "")])

    assert importer.load_derived("tj-1").korean_title == expected_title
