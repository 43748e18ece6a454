import pytest

ALIAS_HEADER = "number,title,artist,title_aliases"


def import_titles(importer, tj_title, ky_title, tj_alias=""):
    importer.import_songs("TJ", [(1, tj_title, "가수", tj_alias)], ALIAS_HEADER)
    importer.import_songs("KY", [(1, ky_title, "가수")])


@pytest.mark.parametrize(
    ("tj_title", "ky_title", "expected_main_title"),
    [
        ("내손을잡아(최고의사랑OST)", "내 손을 잡아", "내 손을 잡아"),
        ("사랑,이게맞나봐", "사랑 이게 맞나 봐", "사랑, 이게 맞나 봐"),
        ("벌써1년", "벌써 1년", "벌써 1년"),
        (
            "어떻게이별까지사랑하겠어, 널사랑하는거지",
            "어떻게 이별까지 사랑하겠어, 널 사랑하..",
            "어떻게 이별까지 사랑하겠어, 널 사랑하는거지",
        ),
    ],
)
def test_unspaced_title_takes_the_spacing_of_its_work(
    importer, tj_title, ky_title, expected_main_title
):
    import_titles(importer, tj_title, ky_title)

    assert importer.load_derived("tj-1").main_title == expected_main_title


def test_spaced_title_keeps_its_spacing(importer):
    import_titles(importer, "소주 한잔", "소주 한 잔")

    assert importer.load_derived("tj-1").main_title is None


def test_cut_title_takes_the_ending_of_its_work(importer):
    import_titles(
        importer, "거꾸로 강을 거슬러 오르는 저 연어들처럼", "거꾸로 강을 거슬러 오르는..."
    )

    assert importer.load_derived("ky-1").main_title == "거꾸로 강을 거슬러 오르는 저 연어들처럼"


def test_subtitle_is_shared_within_the_work(importer):
    import_titles(importer, "괴짜", "괴짜 (Freak)")

    assert importer.load_derived("tj-1").subtitle == "Freak"


@pytest.mark.parametrize(
    ("title", "artist", "expected_subtitle"),
    [
        ("Words(Bee Gees)", "Bee Gees", None),
        ("My Girl(Temptation)", "The Temptations", None),
        ("Climax(Team B)", "WIN(Team B)", None),
        ("소녀시대(Girls' Generation)", "소녀시대(Girls' Generation)", "Girls' Generation"),
    ],
)
def test_subtitle_does_not_repeat_the_credit(importer, title, artist, expected_subtitle):
    importer.import_songs("TJ", [(1, title, artist)])

    assert importer.load_derived("tj-1").subtitle == expected_subtitle


def test_series_is_shared_within_the_work(importer):
    import_titles(importer, "응급실(쾌걸춘향OST)", '응급실 (드라마"쾌걸 춘..')

    assert importer.load_derived("ky-1").series == "쾌걸춘향"


def test_series_takes_its_spacing_from_any_song(importer):
    import_titles(importer, "내손을잡아(최고의사랑OST)", '두근두근 (드라마"최고의 사랑")')

    assert importer.load_derived("tj-1").series == "최고의 사랑"


def test_series_learns_an_alias_from_another_songs_title_alias(importer):
    import_titles(importer, "VIVID VICE(呪術廻戦 OP)", '廻廻奇譚 ("呪術廻戦"OP)', "(주술회전 OP)")

    assert importer.load_derived("ky-1").series_aliases == ("주술회전",)


def test_alias_that_has_only_a_series_is_no_title_alias(importer):
    import_titles(importer, "VIVID VICE(呪術廻戦 OP)", "VIVID VICE", "(주술회전 OP)")

    assert importer.load_derived("tj-1").title_aliases == ()


def test_title_alias_is_shared_within_the_work(importer):
    import_titles(importer, "Blueming", "Blueming", "블루밍")

    assert importer.load_derived("ky-1").title_aliases == ("블루밍",)


def test_other_brands_title_becomes_an_alias(importer):
    import_titles(importer, "Red Sun", "레드썬 (RED SUN)")

    assert importer.load_derived("tj-1").title_aliases == ("레드썬",)


def test_japanese_title_gets_the_reading_of_its_title_proper(importer):
    import_titles(importer, "紅蓮華(鬼滅の刃 OP)", "紅蓮華", "구렌게(귀멸의 칼날 OP)")

    assert importer.load_derived("ky-1").korean_title == "구렌게"


def test_english_title_has_no_korean_title(importer):
    import_titles(importer, "Blueming", "Blueming", "블루밍")

    assert importer.load_derived("tj-1").korean_title is None


def test_omitted_marker_holds_while_the_brand_lists_the_original(importer):
    importer.import_songs("TJ", [(1, "소주한잔", "임창정"), (2, "소주한잔 MR", "임창정")])

    importer.import_songs("TJ", [(2, "소주 한잔", "임창정")])

    assert importer.load_derived("tj-2").version_label == "MR"


def test_omitted_marker_of_the_only_listing_is_a_correction(importer):
    importer.import_songs("TJ", [(1, "벌써일년(Live)", "브라운아이즈")])

    importer.import_songs("TJ", [(1, "벌써일년", "브라운아이즈")])

    assert importer.load_derived("tj-1").version_label is None
