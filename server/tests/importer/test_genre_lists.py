import pytest

from hangok.importer.derivation import browse_lists, genre_lists


@pytest.fixture(autouse=True)
def show_short_lists(monkeypatch):
    monkeypatch.setattr(browse_lists, "MIN_SONG_COUNT", 1)


def load_lists(importer, brand="TJ"):
    lists = importer.load_catalog().browse_lists
    return {record.id: record.song_ids_by_brand.get(brand, ()) for record in lists}


def find_list_ids(importer, song_id):
    return [list_id for list_id, ids in load_lists(importer).items() if song_id in ids]


@pytest.mark.parametrize(
    ("title", "artist", "expected_list_ids"),
    [
        ("잔소리", "아이유,임슬옹", ["duets"]),
        ("잔소리", "아이유(With 임슬옹)", ["duets"]),
        ("잔소리", "아이유(Feat.임슬옹)", []),
        ("응급실(쾌걸춘향OST)", "izi", ["drama-film"]),
        ("우리의 꿈(원피스 OP)", "코요태", []),
        ("Creep", "Radiohead", ["pop"]),
        ("Let It Go(Frozen OST)", "Idina Menzel", ["drama-film", "pop"]),
        ("Dynamite", "방탄소년단", []),
        ("アイドル(推しの子 OST)", "YOASOBI", ["j-pop-anime"]),
        ("月亮代表我的心", "鄧麗君", []),
    ],
)
def test_classifies_a_song(importer, title, artist, expected_list_ids):
    importer.import_songs("TJ", [(1, title, artist)])

    assert find_list_ids(importer, "tj-1") == expected_list_ids


@pytest.mark.parametrize(
    ("neighbor_title", "expected_list_ids"), [("さくら", ["j-pop-anime"]), ("벚꽃", [])]
)
def test_latin_song_follows_the_adjacent_numbers(importer, neighbor_title, expected_list_ids):
    neighbors = [(number, f"{neighbor_title} {number}", "") for number in (2, 3, 4)]

    importer.import_songs("TJ", [(1, "Tears", "X"), *neighbors])

    assert find_list_ids(importer, "tj-1") == expected_list_ids


def test_song_that_one_brand_credits_to_one_singer_is_no_duet(importer):
    importer.import_songs("TJ", [(1, "잔소리", "아이유,임슬옹")])

    importer.import_songs("KY", [(1, "잔소리", "아이유")])

    assert "duets" not in load_lists(importer)


def test_duet_with_a_name_that_has_no_song_alone_is_last(importer):
    duets = [(1, "AEAO", "아이유,DJ 프리미어"), (2, "잔소리", "아이유,임슬옹")]

    importer.import_songs("TJ", [*duets, (3, "좋은 날", "아이유"), (4, "너야", "임슬옹")])

    assert load_lists(importer)["duets"] == ("tj-2", "tj-1")


def test_best_known_song_is_first(importer):
    importer.import_songs("TJ", [(1, "Creep", "Radiohead"), (2, "Yesterday", "Beatles")])

    importer.import_charts([("TJ", "popular", 1, 2)])

    assert load_lists(importer)["pop"] == ("tj-2", "tj-1")


def test_work_has_one_row_which_is_its_original(importer):
    importer.import_songs("TJ", [(1, "Creep MR", "Radiohead"), (2, "Creep", "Radiohead")])

    assert load_lists(importer)["pop"] == ("tj-2",)


def test_artists_further_songs_follow_those_of_others(importer):
    count = genre_lists.MAX_WORK_COUNT_PER_ARTIST + 1
    hits = [(number, f"Hit {number}", "Queen") for number in range(1, count + 1)]

    importer.import_songs("TJ", [*hits, (99, "Creep", "Radiohead")])

    assert load_lists(importer)["pop"][-2:] == ("tj-99", f"tj-{count}")
