import pytest

from hangok.importer.derivation.browse_lists import MIN_SONG_COUNT
from hangok.importer.errors import ImportRefusedError
from hangok.importer.pipeline import update_derived_fields

SONGS = [(number, f"노래 {number}", "가수") for number in range(1, MIN_SONG_COUNT + 1)]
SUMMER = ("summer", "여름", "Summer")


@pytest.fixture(autouse=True)
def import_songs(importer):
    importer.import_songs("TJ", SONGS)
    importer.import_songs("KY", [(101, "노래 1", "가수"), (102, "노래 2", "가수")])


@pytest.fixture
def apply_default_list(importer):
    def apply(songs):
        importer.write_default_data("list_names.csv", [("trot", "트로트", "Trot")])
        rows = [("trot", rank, title, artist) for rank, (_, title, artist) in enumerate(songs, 1)]
        importer.write_default_data("lists.csv", rows)
        update_derived_fields(importer.context)

    return apply


def fetch_lists(client):
    return client.get("/catalog/lists").json()["lists"]


def test_imported_list_serves_the_other_brand_through_the_links(client, importer):
    importer.import_lists([(*SUMMER, 3, "TJ", 1), (*SUMMER, 1, "TJ", 2), (*SUMMER, 2, "TJ", 3)])

    assert fetch_lists(client) == [
        {
            "id": "summer",
            "nameKo": "여름",
            "nameEn": "Summer",
            "songIdsByBrand": {"TJ": ["tj-2", "tj-3", "tj-1"], "KY": ["ky-102", "ky-101"]},
        }
    ]


def test_brand_with_rows_of_its_own_uses_only_those(client, importer):
    importer.import_lists([(*SUMMER, 1, "TJ", 1), (*SUMMER, 1, "KY", 102)])

    assert fetch_lists(client)[0]["songIdsByBrand"] == {"TJ": ["tj-1"], "KY": ["ky-102"]}


def test_imported_list_has_one_row_per_work(client, importer):
    importer.import_songs("TJ", [(99, "노래 3 MR", "가수")])

    importer.import_lists([(*SUMMER, 1, "TJ", 3), (*SUMMER, 2, "TJ", 99)])

    assert fetch_lists(client)[0]["songIdsByBrand"] == {"TJ": ["tj-3"]}


def test_changed_list_raises_the_version(client, importer):
    importer.import_lists([(*SUMMER, 1, "TJ", 1)])

    assert client.get("/catalog/lists").json()["version"] == 3


def test_unchanged_list_keeps_the_version(importer):
    importer.import_lists([(*SUMMER, 1, "TJ", 1)])

    assert not importer.import_lists([(*SUMMER, 1, "TJ", 1)]).is_new_version


def test_later_file_keeps_the_names_that_it_omits(client, importer):
    importer.import_lists([(*SUMMER, 1, "TJ", 1)])

    importer.import_lists([("summer", "", "", 1, "TJ", 2)])

    assert fetch_lists(client)[0]["nameKo"] == "여름"


@pytest.mark.parametrize(
    ("remove_missing", "expected_ids"), [(False, ["summer", "rain"]), (True, ["rain"])]
)
def test_only_remove_missing_removes_other_lists(client, importer, remove_missing, expected_ids):
    importer.import_lists([(*SUMMER, 1, "TJ", 1)])

    importer.import_lists([("rain", "비", "Rain", 1, "TJ", 2)], remove_missing=remove_missing)

    assert [entry["id"] for entry in fetch_lists(client)] == expected_ids


def test_reassigned_number_leaves_the_list(client, importer):
    importer.import_lists([(*SUMMER, 1, "TJ", 3), (*SUMMER, 2, "TJ", 4)])

    importer.import_songs("TJ", [(3, "가시", "버즈")])

    assert fetch_lists(client)[0]["songIdsByBrand"] == {"TJ": ["tj-4"]}


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([("summer", "여름", "", 1, "TJ", 1)], "needs a name_ko and a name_en"),
        ([(*SUMMER, 1, "TJ", 1), ("summer", "겨울", "", 2, "TJ", 2)], "names this list '여름'"),
        ([(*SUMMER, 1, "TJ", 1), (*SUMMER, 2, "TJ", 1)], "already has rank 1"),
        ([("a/b", "여름", "Summer", 1, "TJ", 1)], "expected an ID"),
    ],
)
def test_refuses_an_inconsistent_file(importer, rows, expected_message):
    with pytest.raises(ImportRefusedError, match=expected_message):
        importer.import_lists(rows)


def test_default_list_is_in_its_own_order(client, apply_default_list):
    apply_default_list(SONGS[::-1])

    assert fetch_lists(client)[0]["songIdsByBrand"]["TJ"][-2:] == ["tj-2", "tj-1"]


def test_default_list_is_hidden_on_a_brand_with_too_few_of_its_songs(client, apply_default_list):
    apply_default_list(SONGS)

    assert list(fetch_lists(client)[0]["songIdsByBrand"]) == ["TJ"]


def test_imported_list_replaces_the_default_list_of_its_id(client, importer, apply_default_list):
    apply_default_list(SONGS)

    importer.import_lists([("trot", "뽕짝", "Trot", 1, "TJ", 3)])

    assert [entry["nameKo"] for entry in fetch_lists(client)] == ["뽕짝"]
