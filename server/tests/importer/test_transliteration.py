import pytest

from hangok.importer.derivation.transliteration import are_transliterations


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("아이유", "IU"),
        ("EXO", "엑소"),
        ("블랙핑크", "BLACKPINK"),
        ("투애니원", "2NE1"),
        ("비원에이포", "B1A4"),
        ("싸이", "PSY"),
        ("FT아일랜드", "FT Island"),
        ("미스터 팡", "Mr.Pang"),
        ("에스제이", "SJ"),
    ],
)
def test_recognizes_one_name_in_two_scripts(first_name, second_name):
    assert are_transliterations(first_name, second_name)


@pytest.mark.parametrize(
    ("member", "group"),
    [("백현", "EXO"), ("카이", "EXO"), ("지민", "AOA"), ("RM", "방탄소년단"), ("화사", "마마무")],
)
def test_distinguishes_a_member_from_the_group(member, group):
    assert not are_transliterations(member, group)


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [("Coogie", "재키와이"), ("Crush", "쎄이"), ("Zion.T", "이센스"), ("TWICE", "쯔위")],
)
def test_distinguishes_names_with_similar_consonants(first_name, second_name):
    assert not are_transliterations(first_name, second_name)
