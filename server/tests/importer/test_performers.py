import pytest


def import_credits(importer, *artist_credits, brand="TJ"):
    """Import one song per credit, numbered from 1, each with a title of its own."""
    rows = [(number, f"{brand} {number}", text) for number, text in enumerate(artist_credits, 1)]
    importer.import_songs(brand, rows)


def load_performer_ids(importer, song_id):
    return [performer.id for performer in importer.load_derived(song_id).performers]


@pytest.mark.parametrize(
    ("credit", "other_credits", "expected_ids"),
    [
        ("", [], []),
        ("강타&바네스", ["강타"], ["강타", "바네스"]),
        ("철이&미애", [], ["철이&미애"]),
        ("King & Prince", ["Prince"], ["King & Prince"]),
        ("Queen&David Bowie", ["David Bowie"], ["Queen", "David Bowie"]),
        ("하성운X펀치", ["펀치"], ["하성운", "펀치"]),
        ("Usher(Feat.Lil Jon&Ludacris)", [], ["Usher", "Lil Jon", "Ludacris"]),
        ("MAX(Feat.SUGA of BTS)", [], ["MAX", "SUGA"]),
        ("Kings Of Leon", ["Leon"], ["Kings Of Leon"]),
        ("지코(Feat.수란),크러쉬", [], ["지코", "크러쉬", "수란"]),
        ("지민,로꼬(Feat.로꼬)", [], ["지민", "로꼬"]),
    ],
)
def test_lists_each_performer_once_with_the_leads_first(
    importer, credit, other_credits, expected_ids
):
    import_credits(importer, credit, *other_credits)

    assert load_performer_ids(importer, "tj-1") == expected_ids


def test_guest_in_the_title_is_a_performer(importer):
    importer.import_songs("KY", [(1, "너의 의미 (Feat.김창완)", "아이유")])

    guest = importer.load_derived("ky-1").performers[1]
    assert (guest.name, guest.is_guest) == ("김창완", True)


def test_cut_credit_takes_the_performers_of_its_work(importer):
    importer.import_songs("TJ", [(1, "너는내남자", "임영웅,영탁,이찬원")])

    importer.import_songs("KY", [(1, "너는 내 남자", "임영웅,영탁,이...")])

    assert load_performer_ids(importer, "ky-1") == ["임영웅", "영탁", "이찬원"]


@pytest.mark.parametrize(
    "artist_credits",
    [
        ["지코(Zico)[블락비]", "Zico", "블락비"],
        ["The Beatles", "Beatles"],
        ["Beyoncé", "BEYONCE"],
        ["화사(마마무)", "화사", "마마무"],
        ["강승윤(WINNER)", "강승윤(위너)", "위너(WINNER)"],
        ["도영(NCT)", "도영(NCT 127)", "NCT", "NCT 127"],
    ],
)
def test_two_credits_of_one_artist_have_one_id(importer, artist_credits):
    import_credits(importer, *artist_credits)

    assert load_performer_ids(importer, "tj-1") == load_performer_ids(importer, "tj-2")


@pytest.mark.parametrize(
    "artist_credits",
    [
        ["지민(AOA)", "지민(방탄소년단)", "AOA", "방탄소년단"],
        ["지민(에이오에이)", "지민(방탄소년단)"],
        ["박정현", "박정현[성인가요]"],
        ["이지(Izi)", "이지(EZ)"],
        ["백현(EXO)", "첸(EXO)"],
        ["u's", "US"],
    ],
)
def test_credits_of_two_artists_have_two_ids(importer, artist_credits):
    import_credits(importer, *artist_credits)

    assert load_performer_ids(importer, "tj-1") != load_performer_ids(importer, "tj-2")


def test_two_artists_with_one_reading_have_two_ids(importer):
    rows = [(1, "Uprising", "Muse", ""), (2, "Snow halation", "μ's", "뮤즈")]
    importer.import_songs("TJ", rows, "number,title,artist,artist_aliases")

    importer.import_songs("KY", [(1, "Uprising", "MUSE(뮤즈)")])

    assert load_performer_ids(importer, "tj-1") != load_performer_ids(importer, "tj-2")


def test_two_artists_whose_songs_the_brands_agree_on_have_two_ids(importer):
    japanese_rows = [(3, "廻廻奇譚", "Eve"), (4, "ドラマツルギー", "Eve")]
    importer.import_songs("TJ", [(1, "아가페", "이브"), (2, "Lover", "이브"), *japanese_rows])

    korean_rows = [(1, "아가페", "이브(EVE)"), (2, "Lover", "이브(EVE)")]
    importer.import_songs("KY", [*korean_rows, *japanese_rows])

    assert load_performer_ids(importer, "tj-1") != load_performer_ids(importer, "tj-3")


def test_names_that_share_most_titles_have_one_id(importer):
    titles = list(enumerate(["봄날", "DNA", "불타오르네"], 1))
    importer.import_songs("TJ", [(*title, "방탄소년단") for title in titles])

    importer.import_songs("KY", [(*title, "BTS") for title in titles])

    assert load_performer_ids(importer, "ky-1") == load_performer_ids(importer, "tj-1")


class TestNamesThatSoundAlike:
    @pytest.fixture(autouse=True)
    def import_three_singers(self, importer):
        rows = [(number, f"Anime song {number}", "LiSA") for number in range(1, 7)]
        rows += [(number, f"발라드 {number}", "리사") for number in range(11, 17)]
        importer.import_songs("TJ", [*rows, (21, "Rockstar", "LISA"), (22, "MONEY", "LISA")])
        importer.import_songs(
            "KY", [*rows, (21, "Rockstar", "리사(LISA)"), (22, "MONEY", "리사(LISA)")]
        )

    def test_a_few_shared_titles_do_not_join_them(self, importer):
        ids = {load_performer_ids(importer, f"ky-{number}")[0] for number in (1, 11, 21)}

        assert len(ids) == 3

    def test_group_of_one_does_not_apply_to_the_name_alone(self, importer):
        importer.import_songs(
            "KY", [(23, "MONEY (Remix)", "리사(BLACKPINK)"), (24, "Shut Down", "BLACKPINK")]
        )

        assert load_performer_ids(importer, "ky-11") != load_performer_ids(importer, "ky-21")

    def test_name_alone_follows_the_credit_that_has_both_names(self, importer):
        assert load_performer_ids(importer, "tj-21") == load_performer_ids(importer, "ky-21")


class TestNamesakes:
    @pytest.fixture(autouse=True)
    def import_namesakes(self, importer):
        artist_credits = ["지민(AOA)", "지민(방탄소년단)", "AOA", "방탄소년단", "지민,유나(AOA)"]
        import_credits(importer, *artist_credits)

    def test_id_names_the_group(self, importer):
        assert load_performer_ids(importer, "tj-1") == ["지민(AOA)"]

    def test_credit_without_a_group_follows_its_title(self, importer):
        importer.import_songs("KY", [(1, "TJ 2", "지민")])

        assert load_performer_ids(importer, "ky-1") == ["지민(방탄소년단)"]

    def test_group_after_a_duet_applies_to_both_members(self, importer):
        assert load_performer_ids(importer, "tj-5")[0] == "지민(AOA)"
