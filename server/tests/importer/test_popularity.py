import pytest


@pytest.fixture(autouse=True)
def import_two_works(importer):
    importer.import_songs("TJ", [(1, "거짓말", "조항조"), (2, "거짓말", "빅뱅")])


def load_popularity(importer, song_id):
    return importer.load_derived(song_id).popularity


def is_second_work_more_popular(importer):
    return load_popularity(importer, "tj-2") > load_popularity(importer, "tj-1")


def test_works_without_any_signal_are_equally_popular(importer):
    assert load_popularity(importer, "tj-1") == load_popularity(importer, "tj-2")


def test_better_chart_rank_counts(importer):
    importer.import_charts([("TJ", "popular", 1, 2), ("TJ", "popular", 90, 1)])

    assert is_second_work_more_popular(importer)


def test_replaced_chart_still_counts(importer):
    importer.import_charts([("TJ", "popular", 1, 2)])

    importer.import_charts([], remove_missing=True)

    assert is_second_work_more_popular(importer)


def test_chart_of_another_brand_counts(importer):
    importer.import_songs("KY", [(1, "거짓말", "조항조"), (2, "거짓말", "빅뱅")])

    importer.import_charts([("KY", "classic", 1, 2)])

    assert is_second_work_more_popular(importer)


def test_chart_history_follows_a_song_to_a_new_number(importer):
    importer.import_charts([("TJ", "popular", 1, 2)])

    rows = [(1, "거짓말", "조항조"), (9, "거짓말", "빅뱅")]
    importer.import_songs("TJ", rows, remove_missing=True)

    assert load_popularity(importer, "tj-9") > load_popularity(importer, "tj-1")


def test_reassigned_number_loses_the_chart_history(importer):
    importer.import_charts([("TJ", "popular", 1, 2)])

    importer.import_songs("TJ", [(2, "가시", "버즈")])

    assert load_popularity(importer, "tj-2") == load_popularity(importer, "tj-1")


@pytest.mark.parametrize(("brand", "title"), [("KY", "거짓말"), ("TJ", "거짓말 MR")])
def test_further_listing_counts(importer, brand, title):
    importer.import_songs(brand, [(9, title, "빅뱅")])

    assert is_second_work_more_popular(importer)


def test_other_hit_of_the_artist_counts(importer):
    importer.import_songs("TJ", [(9, "붉은 노을", "빅뱅")])

    importer.import_charts([("TJ", "popular", 1, 9)])

    assert is_second_work_more_popular(importer)


@pytest.mark.parametrize("title", ["거짓말", "거짓말 MR", "거짓말(Remix)"])
def test_version_or_duplicate_is_less_popular_than_the_original(importer, title):
    importer.import_songs("TJ", [(9, title, "빅뱅")])

    assert load_popularity(importer, "tj-9") < load_popularity(importer, "tj-2")


def test_recording_credited_in_hangul_precedes_a_lower_number(importer):
    importer.import_aliases([("소녀시대", "少女時代")])

    importer.import_songs("TJ", [(8, "Gee", "少女時代"), (9, "Gee", "소녀시대")])

    assert load_popularity(importer, "tj-9") > load_popularity(importer, "tj-8")


def test_charted_version_is_less_popular_than_the_original(importer):
    importer.import_songs("TJ", [(9, "거짓말 MR", "빅뱅")])

    importer.import_charts([("TJ", "popular", 1, 9)])

    assert load_popularity(importer, "tj-9") < load_popularity(importer, "tj-2")
