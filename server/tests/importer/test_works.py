import pytest

SONG = ("밤편지", "IU")
OTHER_SONG = ("가시", "버즈")


def load_work_id(importer, song_id):
    return importer.load_derived(song_id).work_id


@pytest.mark.parametrize(
    "listing",
    [SONG, ("밤편지 MR", "IU"), ("밤 편지 (Live)", "아이유(IU)"), ("밤편지", "IU(Feat.오혁)")],
)
def test_listings_of_one_song_have_one_work_id(importer, listing):
    importer.import_songs("TJ", [(1, *SONG), (2, *listing)])

    assert load_work_id(importer, "tj-2") == load_work_id(importer, "tj-1")


@pytest.mark.parametrize(
    "listing", [("밤편지", "김범수"), ("좋은 날", "IU"), ("밤편지(Part 2)", "IU"), ("밤편지", "")]
)
def test_another_song_has_another_work_id(importer, listing):
    importer.import_songs("TJ", [(1, *SONG), (2, *listing)])

    assert load_work_id(importer, "tj-2") != load_work_id(importer, "tj-1")


def test_songs_without_a_credit_have_distinct_work_ids(importer):
    importer.import_songs("TJ", [(1, "아리랑", ""), (2, "아리랑", "")])

    assert load_work_id(importer, "tj-2") != load_work_id(importer, "tj-1")


def test_work_id_depends_only_on_the_title_and_the_lead(importer):
    importer.import_songs("KY", [(7, "밤 편지 (Live)", "iu(Feat.오혁)")])

    # Phones store this value, so a database that is built again must produce it again.
    assert load_work_id(importer, "ky-7") == "bus2b4y"


class TestLaterImport:
    @pytest.fixture
    def work_id(self, importer):
        importer.import_songs("TJ", [(1, *SONG), (2, *OTHER_SONG)])
        return load_work_id(importer, "tj-1")

    def test_respelling_keeps_the_id(self, importer, work_id):
        importer.import_songs("TJ", [(1, "밤 편지", "아이유")])

        assert load_work_id(importer, "tj-1") == work_id

    def test_another_brands_listing_takes_the_id(self, importer, work_id):
        importer.import_songs("KY", [(1, "밤 편지", "아이유(IU)")])

        assert load_work_id(importer, "ky-1") == work_id

    def test_respelled_song_keeps_the_id_on_a_new_number(self, importer, work_id):
        importer.import_songs("TJ", [(1, "밤편지", "아이유")])
        importer.import_songs("TJ", [(2, *OTHER_SONG)], remove_missing=True)

        importer.import_songs("TJ", [(9, "밤편지", "아이유")])

        assert load_work_id(importer, "tj-9") == work_id

    def test_id_follows_the_song_when_two_numbers_are_swapped(self, importer, work_id):
        importer.import_songs("TJ", [(1, *OTHER_SONG), (2, *SONG)])

        assert load_work_id(importer, "tj-2") == work_id

    @pytest.mark.parametrize("song", [("좋은 날", "IU"), ("밤편지", "김범수")])
    def test_reassigned_number_has_no_trace_of_the_id(self, importer, work_id, song):
        importer.import_songs("TJ", [(1, *song)])

        derived = importer.load_derived("tj-1")
        assert work_id not in (derived.work_id, *derived.former_work_ids)


class TestJoinedWorks:
    @pytest.fixture
    def previous_ids(self, importer):
        importer.import_songs("TJ", [(1, "봄날", "BTS")])
        importer.import_songs("KY", [(1, "봄날", "방탄소년단"), (2, "봄날 MR", "방탄소년단")])
        previous_ids = {song_id: load_work_id(importer, song_id) for song_id in ("tj-1", "ky-1")}
        importer.import_aliases([("방탄소년단", "BTS")])
        return previous_ids

    def test_keep_the_id_of_most_listings(self, importer, previous_ids):
        assert load_work_id(importer, "tj-1") == previous_ids["ky-1"]

    def test_list_the_other_id_as_a_former_one(self, importer, previous_ids):
        assert importer.load_derived("tj-1").former_work_ids == (previous_ids["tj-1"],)

    def test_get_their_own_ids_back_when_they_are_separated(self, importer, previous_ids):
        importer.import_aliases([], remove_missing=True)

        assert load_work_id(importer, "tj-1") == previous_ids["tj-1"]
