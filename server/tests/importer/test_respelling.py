from datetime import date

import pytest

DATED_HEADER = "number,title,artist,release_date"
ALIAS_HEADER = "number,title,artist,artist_aliases"


def import_and_load_date(importer, stored_song, song):
    """The date outlasts the second import only if that regards both as one song."""
    importer.import_songs("TJ", [(1, *stored_song, "2017-03-29")], DATED_HEADER)
    importer.import_songs("TJ", [(1, *song)])
    return importer.load_song("tj-1").release_date


@pytest.mark.parametrize(
    ("stored_song", "song"),
    [
        (("파스타(Pasta)", "GRU(그루)"), ("Pasta", "GRU")),
        (("소주한잔 MR", "임창정"), ("소주 한잔", "임창정")),
        (("Blueming", "IU"), ("블루밍", "아이유")),
        (("고독한 여인", "김수희"), ("고독한 연인", "김수희")),
        (
            ("A natural woman", "Carol King"),
            ("(You Make Me Feel Like)A Natural Woman", "Carole King"),
        ),
        (("Fire", "준호(2PM)"), ("Fire", "이준호")),
        (("멋진걸", "봉순"), ("멋진걸", "산유라(봉순)")),
        (("Rose", "D.O.(EXO)"), ("Rose", "도경수(D.O.)")),
        (("아그네스", ""), ("아그네스", "김세화")),
    ],
)
def test_respelled_song_keeps_its_date(importer, stored_song, song):
    assert import_and_load_date(importer, stored_song, song) == date(2017, 3, 29)


@pytest.mark.parametrize(
    ("stored_song", "song"),
    [
        (("밤편지", "IU"), ("좋은 날", "IU")),
        (("밤편지", "IU"), ("편지", "IU")),
        (("밤편지", "IU"), ("밤편지", "김범수")),
        (("존재의 이유", "김종환"), ("존재의 이유 2", "김종환")),
        (("첫눈", "백현(EXO)"), ("첫눈", "첸(EXO)")),
        (("우산", "에픽하이(Feat.윤하)"), ("우산", "윤하")),
    ],
)
def test_reassigned_number_loses_the_date(importer, stored_song, song):
    assert import_and_load_date(importer, stored_song, song) is None


def test_known_alias_of_the_artist_is_a_respelling(importer):
    importer.import_aliases([("방탄소년단", "BTS")])

    assert import_and_load_date(importer, ("봄날", "방탄소년단"), ("봄날", "BTS")) is not None


def test_reassigned_number_keeps_the_artist_for_which_the_file_has_no_column(importer):
    importer.import_songs("TJ", [(1, "밤편지", "IU")])

    importer.import_songs("TJ", [(1, "좋은 날")], "number,title")

    assert importer.load_song("tj-1").artist == "IU"


@pytest.mark.parametrize("credit", ["Chancellor", "Chancelor(Feat.개코)"])
def test_corrected_artist_keeps_the_aliases(importer, credit):
    importer.import_songs("TJ", [(1, "Angel", "Chancelor", "챈슬러")], ALIAS_HEADER)

    importer.import_songs("TJ", [(1, "Angel", credit)])

    assert importer.load_derived("tj-1").artist_aliases == ("챈슬러",)


def test_reordered_duet_does_not_get_each_others_aliases(importer):
    importer.import_songs("TJ", [(1, "어땠을까", "PSY,Lena", "싸이,박정현")], ALIAS_HEADER)

    importer.import_songs("TJ", [(1, "어땠을까", "Lena,PSY")])

    assert "싸이" not in importer.load_derived("tj-1").performers[0].aliases


def test_other_artist_does_not_inherit_the_aliases(importer):
    importer.import_songs("TJ", [(1, "가시", "IU", "아이유")], ALIAS_HEADER)

    importer.import_songs("TJ", [(1, "가시", "버즈")])

    assert importer.load_derived("tj-1").artist_aliases == ()
