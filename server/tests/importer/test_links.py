import pytest


def import_and_find_links(importer, tj_songs, ky_songs):
    """Number each brand's songs from 1, and return the links of tj-1."""
    for brand, songs in [("TJ", tj_songs), ("KY", ky_songs)]:
        importer.import_songs(brand, [(number, *song) for number, song in enumerate(songs, 1)])
    return importer.load_derived("tj-1").equivalent_song_ids


@pytest.mark.parametrize(
    ("tj_song", "ky_song"),
    [
        (("소주한잔", "임창정"), ("소주 한 잔", "임창정")),
        (("좋은날", "IU"), ("좋은 날", "아이유(IU)")),
        (("너의의미", "IU(Feat.김창완)"), ("너의 의미 (Feat.김창완)", "아이유(IU)")),
        (("응급실(쾌걸춘향OST)", "izi"), ('응급실 (드라마"쾌걸 춘..', "IZI")),
        (("그대네요", "성시경,아이유"), ("그대네요", "아이유, 성시경")),
        (("벌써일년(Live Ver.)", "브라운아이즈"), ("벌써 일년 (Live)", "브라운 아이즈")),
        (("타타타", "김국환"), ("타타타", "김국환[성인가요]")),
    ],
)
def test_links_two_spellings_of_one_song(importer, tj_song, ky_song):
    assert import_and_find_links(importer, [tj_song], [ky_song]) == ("ky-1",)


@pytest.mark.parametrize(
    ("tj_song", "ky_song"),
    [
        (("우리", "카더가든"), ("내일의 우리", "카더가든")),
        (("붉은노을", "이문세"), ("붉은 노을", "빅뱅")),
        (("첫사랑", "쿨"), ("첫사랑", "애프터스쿨")),
        (("좋니 MR", "윤종신"), ("좋니", "윤종신")),
        (("좋니(MR)", "윤종신"), ("좋니", "윤종신")),
        (("벌써일년(Live Ver.)", "브라운아이즈"), ("벌써 일년", "브라운아이즈")),
        (("Dynamite(Holiday Remix)", "BTS"), ("Dynamite (Retro Remix)", "BTS")),
        (("이별(Part 1)", "윤하"), ("이별(Part 2)", "윤하")),
        (("!!!", "윤하"), ("???", "윤하")),
        (("첫눈", "백현(EXO)"), ("첫 눈", "첸(EXO)")),
        (("우산", "에픽하이(Feat.윤하)"), ("우산", "윤하")),
        (("아리랑", ""), ("아리랑", "")),
    ],
)
def test_does_not_link_different_recordings(importer, tj_song, ky_song):
    assert import_and_find_links(importer, [tj_song], [ky_song]) == ()


def test_links_to_the_lowest_number_among_duplicates(importer):
    song = ("가시", "버즈")

    assert import_and_find_links(importer, [song], [song, song]) == ("ky-1",)


def test_prefers_the_entry_with_the_same_singers(importer):
    ky_songs = [("위로", "김범수,이승윤"), ("위로", "김범수")]

    assert import_and_find_links(importer, [("위로", "김범수")], ky_songs) == ("ky-2",)


def test_links_every_other_brand(importer):
    for brand in ["TJ", "KY", "DAM"]:
        importer.import_songs(brand, [(1, "가시", "버즈")])

    assert importer.load_derived("ky-1").equivalent_song_ids == ("dam-1", "tj-1")


def test_imported_alias_creates_a_link(importer):
    import_and_find_links(importer, [("봄날", "방탄소년단")], [("봄날", "BTS")])

    importer.import_aliases([("방탄소년단", "BTS")])

    assert importer.load_derived("tj-1").equivalent_song_ids == ("ky-1",)


def test_removing_a_song_removes_the_link_to_it(importer):
    import_and_find_links(importer, [("가시", "버즈")], [("가시", "버즈")])

    importer.import_songs("KY", [(2, "고해", "임재범")], remove_missing=True)

    assert importer.load_derived("tj-1").equivalent_song_ids == ()
