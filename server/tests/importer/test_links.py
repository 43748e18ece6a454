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
        (("Scandal", "Celine Dion & Peabo Bryson"), ("Scandal", "Celine Dion,Peabo Bryson")),
        (("오르막길", "윤종신(With 정인)"), ("오르막길", "윤종신,정인")),
        (("Pasta", "GRU"), ("파스타(Pasta)", "GRU(그루)")),
        (("사랑을할꺼야", "녹색지대"), ("사랑을 할 거야", "녹색지대")),
        (("津軽海峽冬景色", "石川さゆり"), ("津軽海峡冬景色", "石川さゆり")),
        (("와줘(Part 2)", "세븐"), ("와 줘 Part II", "세븐")),
        (("Girls And Boys", "Blur"), ("Girls & Boys", "Blur")),
        (("Perseus", "島谷ひとみ"), ("Perseus -ペルセウス-", "島谷ひとみ")),
        (("TT(Japanese Ver.)", "TWICE"), ("TT -Japanese ver.-", "TWICE")),
        (("Bad Guy(Album Ver.)", "Billie Eilish"), ("bad guy", "Billie Eilish")),
        (("먼 훗날", "윤도현밴드"), ("먼 훗날", "윤도현")),
        (("몰라도돼", "윤현선"), ("몰라도 돼", "GIST(윤현선)")),
        (("섬집아기", "5학년"), ("섬집 아기", "동요")),
        (
            ("어떻게이별까지사랑하겠어, 널사랑하는거지", "악동뮤지션"),
            ("어떻게 이별까지 사랑하겠어, 널 사랑하..", "악동뮤지션"),
        ),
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
        (("존재의 이유 2", "김종환"), ("존재의 이유 6", "김종환")),
        (("사랑해또행복해", "김종환"), ("사랑해 또 행복해 2", "김종환")),
        (("한 사람을...", "안성훈"), ("한 사람을 잃고서", "안성훈")),
        (("소망(조용필)", "조용필"), ("조용필 (서울 서울 서울)", "조용필")),
        (("Step", "쥬얼리"), ("Step", "카라")),
        (("말하자면", "진보"), ("말하자면", "진보라")),
    ],
)
def test_does_not_link_different_recordings(importer, tj_song, ky_song):
    assert import_and_find_links(importer, [tj_song], [ky_song]) == ()


def test_does_not_link_a_cover_that_shares_a_singer_with_a_duet(importer):
    ky_songs = [("먼지가 되어", "로이킴,정준영"), ("먼지가 되어", "정준영")]
    tj_songs = [("먼지가되어", "로이킴"), ("먼지가되어", "로이킴,정준영")]

    assert import_and_find_links(importer, tj_songs, ky_songs) == ()


def test_links_a_differently_credited_original_beside_a_version(importer):
    ky_songs = [("사랑.TWO", "윤도현"), ("사랑 TWO (Acoustic Ver.)", "윤도현밴드")]

    assert import_and_find_links(importer, [("사랑 Two", "윤도현밴드")], ky_songs) == ("ky-1",)


def test_does_not_link_namesakes_of_different_groups(importer):
    tj_songs = [("Hey", "지민(AOA)"), ("심쿵해", "AOA"), ("봄날", "방탄소년단")]

    assert import_and_find_links(importer, tj_songs, [("Hey", "지민(방탄소년단)")]) == ()


def test_does_not_guess_between_two_equally_good_matches(importer):
    ky_songs = [("위로", "김범수,이승윤"), ("위로", "김범수,박정현")]

    assert import_and_find_links(importer, [("위로", "김범수")], ky_songs) == ()


class TestDuplicates:
    SONG = ("가시", "버즈")

    def test_the_lowest_number_is_linked(self, importer):
        assert import_and_find_links(importer, [self.SONG], [self.SONG] * 2) == ("ky-1",)

    def test_each_links_to_the_other_brand(self, importer):
        import_and_find_links(importer, [self.SONG], [self.SONG] * 2)

        assert importer.load_derived("ky-2").equivalent_song_ids == ("tj-1",)

    def test_the_charted_one_is_linked(self, importer):
        import_and_find_links(importer, [self.SONG], [self.SONG] * 2)

        importer.import_charts([("KY", "popular", 1, 2)])

        assert importer.load_derived("tj-1").equivalent_song_ids == ("ky-2",)

    def test_an_added_lower_number_does_not_replace_the_link(self, importer):
        import_and_find_links(importer, [self.SONG], [("고해", "임재범"), self.SONG])

        importer.import_songs("KY", [(1, *self.SONG)])

        assert importer.load_derived("tj-1").equivalent_song_ids == ("ky-2",)

    def test_one_that_was_known_as_a_version_is_not_linked(self, importer):
        importer.import_songs("TJ", [(1, "가시 MR", "버즈"), (2, *self.SONG)])
        importer.import_songs("TJ", [(1, *self.SONG)])

        importer.import_songs("KY", [(1, *self.SONG)])

        assert importer.load_derived("ky-1").equivalent_song_ids == ("tj-2",)

    def test_the_one_credited_in_the_same_script_is_linked(self, importer):
        importer.import_aliases([("소녀시대", "少女時代")])
        ky_songs = [("Gee", "少女時代"), ("Gee", "소녀시대")]

        assert import_and_find_links(importer, [("Gee", "소녀시대")], ky_songs) == ("ky-2",)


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
