import pytest
from hypothesis import given
from hypothesis import strategies as st

from hangok.importer.derivation.credits import Role, parse_credit


def list_names(credit, role):
    return [mention.name for mention in parse_credit(credit) if mention.role is role]


@pytest.mark.parametrize(
    ("credit", "expected_names"),
    [
        ("", []),
        ("서인국,정은지", ["서인국", "정은지"]),
        ("米津玄師、宇多田ヒカル", ["米津玄師", "宇多田ヒカル"]),
        ("포맨(4Men)&박정은", ["포맨", "박정은"]),
        ("(여자)아이들,Madison Beer", ["(여자)아이들", "Madison Beer"]),
        ("f(x)", ["f(x)"]),
        ("(민요)", ["민요"]),
        ("Earth, Wind & Fire", ["Earth, Wind & Fire"]),
        ("10,000 Maniacs", ["10,000 Maniacs"]),
        ("유희열 외 13명", ["유희열"]),
        ("임영웅,영탁,이...", ["임영웅", "영탁"]),
        ("LE SSERAFIM(르세..", ["LE SSERAFIM"]),
        ("임재현(Prod. By 2soo)", ["임재현"]),
        ("ハチ feat.初音ミク", ["ハチ"]),
    ],
)
def test_finds_the_leads(credit, expected_names):
    assert list_names(credit, Role.LEAD) == expected_names


@pytest.mark.parametrize(
    ("credit", "expected_names"),
    [
        ("효린(Feat.매드클라운)", ["매드클라운"]),
        ("지코(Feat.크러쉬,딘)", ["크러쉬", "딘"]),
        ("김동률(Duet With 이소은)", ["이소은"]),
        ("라비(Feat.소연((여자)아이들))", ["소연"]),
        ("ハチ feat.初音ミク、GUMI", ["初音ミク", "GUMI"]),
        ("행주(Prod. By 지코)(Feat.DJ DOC)", ["DJ DOC"]),
        ("싸이(Prod & Feat. SUGA)", ["SUGA"]),
        ("2soo(By 진원)", []),
    ],
)
def test_finds_the_guests(credit, expected_names):
    assert list_names(credit, Role.GUEST) == expected_names


def test_finds_the_members_of_a_unit():
    assert list_names("명카드라이브(박명수,제시카)", Role.MEMBER) == ["박명수", "제시카"]


@pytest.mark.parametrize(
    ("credit", "expected_qualifiers"),
    [
        ("지코(Zico)[블락비]", ("Zico",)),
        ("에프엑스(f(x))", ("f(x)",)),
        ("허영생(Of SS501)", ("SS501",)),
        ("김다현(성인가요)", ()),
        ("SS501(형준 Solo)", ()),
    ],
)
def test_finds_the_qualifiers(credit, expected_qualifiers):
    assert parse_credit(credit)[0].qualifiers == expected_qualifiers


@given(st.lists(st.sampled_from([*"가A (),&[].", "Feat.", " of ", " 외", "With "])).map("".join))
def test_every_name_of_any_credit_has_text(credit):
    assert all(mention.name.strip() for mention in parse_credit(credit))
