import pytest

ALIAS_HEADER = "number,title,artist,artist_aliases"


def import_artists(importer, brand, *artists):
    """Import one song per artist. An artist is a credit, or a credit and its alias cell."""
    cells = [(artist, "") if isinstance(artist, str) else artist for artist in artists]
    rows = [(number, f"{brand} {number}", *cell) for number, cell in enumerate(cells, start=1)]
    importer.import_songs(brand, rows, ALIAS_HEADER)


def load_aliases(importer, credit):
    catalog = importer.load_catalog()
    song_ids = (song.id for song in catalog.imported.songs.values() if song.artist == credit)
    [aliases] = {catalog.derived_songs[song_id].artist_aliases for song_id in song_ids}
    return set(aliases)


def test_alias_of_one_row_applies_to_every_song_of_the_artist(importer):
    import_artists(importer, "TJ", ("IU", "아이유"), "IU")

    assert load_aliases(importer, "IU") == {"아이유"}


def test_alias_column_applies_in_reverse(importer):
    import_artists(importer, "TJ", ("IU", "아이유"), "아이유")

    assert load_aliases(importer, "아이유") == {"IU"}


@pytest.mark.parametrize(
    "credit", ["IU,나윤권", "성시경,IU", "IU(Feat.김창완)", "윤현상(Duet.IU)", "싸이 & IU"]
)
def test_alias_applies_to_songs_that_the_artist_leads_or_shares(importer, credit):
    import_artists(importer, "TJ", ("IU", "아이유"), credit)

    assert load_aliases(importer, credit) == {"아이유"}


def test_alias_applies_to_songs_on_which_the_artist_is_a_guest(importer):
    import_artists(importer, "TJ", ("IU", "아이유"), "지코(Feat.IU)")

    assert load_aliases(importer, "지코(Feat.IU)") == {"아이유"}


@pytest.mark.parametrize(("credit", "expected_aliases"), [("IU", {"아이유"}), ("성시경", set())])
def test_alias_of_a_duet_is_learned_name_by_name(importer, credit, expected_aliases):
    import_artists(importer, "TJ", ("성시경,IU", "성시경,아이유"), "IU", "성시경")

    assert load_aliases(importer, credit) == expected_aliases


def test_alias_applies_to_a_name_that_contains_a_separator(importer):
    import_artists(importer, "TJ", ("Simon & Garfunkel", "사이먼앤가펑클"), "Simon")

    assert load_aliases(importer, "Simon & Garfunkel") == {"사이먼앤가펑클"}


def test_alias_of_a_whole_credit_does_not_apply_to_its_parts(importer):
    import_artists(importer, "TJ", ("Simon & Garfunkel", "사이먼앤가펑클"), "Simon")

    assert load_aliases(importer, "Simon") == set()


def test_one_alias_for_several_leads_applies_only_to_their_song(importer):
    import_artists(importer, "TJ", ("이수현,이찬혁", "악뮤"), "이수현")

    assert (load_aliases(importer, "이수현,이찬혁"), load_aliases(importer, "이수현")) == (
        {"악뮤"},
        set(),
    )


def test_alias_file_can_name_a_credit_with_commas_as_one_artist(importer):
    import_artists(importer, "TJ", "Crosby,Stills,Nash")

    importer.import_aliases([("Crosby,Stills,Nash", "CSN")])

    assert load_aliases(importer, "Crosby,Stills,Nash") == {"CSN"}


def test_learns_parenthesized_alias_from_another_brand(importer):
    import_artists(importer, "TJ", "IU")

    import_artists(importer, "KY", "아이유(IU)")

    assert load_aliases(importer, "IU") == {"아이유"}


def test_learns_translated_name_that_no_other_artist_uses(importer):
    import_artists(importer, "KY", "여자친구(GFRIEND)", "여자친구")

    assert load_aliases(importer, "여자친구") == {"GFRIEND"}


def test_learns_transliteration_from_a_title_that_both_brands_list(importer):
    importer.import_songs("TJ", [(1, "CHEER UP", "트와이스")])

    importer.import_songs("KY", [(2, "Cheer Up", "TWICE"), (3, "TT", "TWICE")])

    assert load_aliases(importer, "TWICE") == {"트와이스"}


def test_group_does_not_get_its_members_as_aliases(importer):
    import_artists(importer, "KY", "엑소(EXO)", "백현(EXO)", "첸(EXO)", "EXO")

    assert load_aliases(importer, "EXO") == {"엑소"}


def test_group_does_not_get_its_only_listed_member_as_an_alias(importer):
    import_artists(importer, "KY", "백현(EXO)", "EXO")

    assert load_aliases(importer, "EXO") == set()


def test_member_does_not_get_the_groups_alias(importer):
    import_artists(importer, "KY", "엑소(EXO)", "백현(EXO)", "첸(EXO)")

    assert load_aliases(importer, "첸(EXO)") == set()


@pytest.mark.parametrize(("credit", "expected_aliases"), [("첸", {"EXO"}), ("EXO", set())])
def test_group_in_the_alias_column_does_not_connect_its_members(importer, credit, expected_aliases):
    import_artists(importer, "TJ", ("백현", "EXO"), ("첸", "EXO"), "EXO")

    assert load_aliases(importer, credit) == expected_aliases


@pytest.mark.parametrize(
    ("credit", "expected_aliases"), [("방탄소년단", {"BTS"}), ("Coldplay,BTS", {"방탄소년단"})]
)
def test_alias_file_applies_in_both_directions(importer, credit, expected_aliases):
    import_artists(importer, "TJ", "방탄소년단", "Coldplay,BTS")

    importer.import_aliases([("BTS", "방탄소년단")])

    assert load_aliases(importer, credit) == expected_aliases


@pytest.mark.parametrize(
    ("credit", "other_credits"),
    [
        ("지아", ["지아[OST]"]),
        ("임재현(Prod. By 2soo)", ["2soo(By 진원)"]),
        ("SS501", ["SS501(형준)", "허영생(SS501)"]),
        ("김민석", ["김민석(Baby Bounce)", *["김민석"] * 5]),
    ],
)
def test_does_not_take_a_remark_for_an_alias(importer, credit, other_credits):
    import_artists(importer, "KY", credit, *other_credits)

    assert load_aliases(importer, credit) == set()


def test_does_not_show_a_misspelled_name_as_an_alias(importer):
    importer.import_songs("TJ", [(1, "밤이 깊었네", "크라잉넛"), (2, "말 달리자", "크라잉넛")])

    importer.import_songs("KY", [(1, "말 달리자", "클라잉넛")])

    assert load_aliases(importer, "크라잉넛") == set()


def test_alias_file_applies_to_songs_imported_later(importer):
    importer.import_aliases([("방탄소년단", "BTS|Bangtan Boys")])

    import_artists(importer, "TJ", "방탄소년단")

    assert load_aliases(importer, "방탄소년단") == {"BTS", "Bangtan Boys"}


def test_remove_missing_retracts_an_imported_alias(importer):
    import_artists(importer, "TJ", "방탄소년단")
    importer.import_aliases([("방탄소년단", "BST")])

    importer.import_aliases([("방탄소년단", "BTS")], remove_missing=True)

    assert load_aliases(importer, "방탄소년단") == {"BTS"}
