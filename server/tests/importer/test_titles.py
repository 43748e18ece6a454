import pytest
from hypothesis import given
from hypothesis import strategies as st

from hangok.importer.derivation.titles import parse_title


@pytest.mark.parametrize(
    ("title", "expected_main_title"),
    [
        ("밤편지", "밤편지"),
        ("!!!", "!!!"),
        ("(SIC)", "(SIC)"),
        ("첫눈(도깨비OST) MR", "첫눈"),
        ("MR. DJ", "MR. DJ"),
        ("FANCY -Japanese ver.-", "FANCY"),
        ("PART-TIME LOVER", "PART-TIME LOVER"),
        ("LAST ANGEL feat.東方神起", "LAST ANGEL"),
        ("와줘(Part 2)", "와줘(Part 2)"),
        ("다방(茶房)의 푸른 꿈", "다방(茶房)의 푸른 꿈"),
        ("(They Long To Be) Close To You", "Close To You"),
        ('응급실 (드라마"쾌걸 춘..', "응급실"),
    ],
)
def test_finds_the_title_proper(title, expected_main_title):
    assert parse_title(title).main_title == expected_main_title


@pytest.mark.parametrize(
    ("title", "expected_subtitles"),
    [
        ("작은 것들을 위한 시 (Boy With Luv)", ("Boy With Luv",)),
        ("너와 함께 (With You)", ("With You",)),
        ("딱 잘라서 말해 (From Now)", ("From Now",)),
        ("겨울연가(부제:겨울이야)", ("겨울이야",)),
        ("모든 날, 모든 순간 (Every day, Every Mo..", ()),
        ("백조의노래(2011MBC대학가요제대상)", ()),
        ("시간을거슬러(낮에뜨는달 X 케이윌)", ()),
        ("MBTI (Prod. 그레이)", ()),
    ],
)
def test_finds_the_subtitle(title, expected_subtitles):
    assert parse_title(title).subtitles == expected_subtitles


@pytest.mark.parametrize(
    ("title", "expected_label"),
    [
        ("소주한잔 MR", "MR"),
        ("벌써일년(Live Ver.)", "Live"),
        ("Years (Kor Ver.)", "Korean Ver."),
        ("퐁당퐁당(영어 Ver.)", "English Ver."),
        ("Dynamite(Holiday Remix)", "Holiday Remix"),
        ("곡예사 REMIX", "Remix"),
        ("응급실(2021)", "2021"),
        ("엄마가딸에게(Rap Ver.)", "Rap Ver."),
        ("고해(Unplugged) MR", "Unplugged, MR"),
        ("칵테일 사랑 (Radio Edit)", None),
        ("영원 (Forever)", None),
    ],
)
def test_finds_the_version(title, expected_label):
    assert parse_title(title).version_label == expected_label


@pytest.mark.parametrize(
    ("title", "expected_names"),
    [
        ("첫눈(도깨비OST)", ("도깨비",)),
        ('첫 눈 (드라마 "도깨비")', ("도깨비",)),
        ("걱정말아요그대(영화'형'OST)", ("형",)),
        ("Days(드라마의제왕OST)", ("드라마의제왕",)),
        ("하루가(패션 70s 삽입곡)", ("패션 70s",)),
        ('紅蓮華 ("鬼滅の刃"OP)', ("鬼滅の刃",)),
        ("任性(电视剧(难哄)主题曲)", ("难哄",)),
        ("Cosy In The Rocket(Grey's Anatomy OST)", ("Grey's Anatomy",)),
        ('Into the Unknown (From "Frozen 2")', ("Frozen 2",)),
        ("Show Yourself(Frozen2(겨울왕국2) OST)", ("Frozen2", "겨울왕국2")),
        ('비와 당신(드라마 "슬기로운 의사..', ()),
        ('젊은이의 양지 (2003"대학가요제"금상)', ()),
        ("사랑 (Lost)", ()),
    ],
)
def test_finds_the_series(title, expected_names):
    assert parse_title(title).series_names == expected_names


@pytest.mark.parametrize(
    ("title", "expected_names"),
    [
        ("너의 의미 (Feat.김창완)", ["김창완"]),
        ("Ice Cream (With Selena Gomez)", ["Selena Gomez"]),
        ("Come Back(Feat. Leellamarz,Hash Sw..", ["Leellamarz"]),
        ("스파크 (Prod. 록)", []),
    ],
)
def test_finds_the_guests(title, expected_names):
    assert [guest.name for guest in parse_title(title).guests] == expected_names


@given(
    st.lists(st.sampled_from([*"가A1 ()[]\"'.-", " MR", "OST", "Feat.", "Remix"]), min_size=1)
    .map("".join)
    .filter(str.strip)
)
def test_every_part_of_any_title_has_text(title):
    parsed = parse_title(title)

    assert all([parsed.main_title, parsed.key, *parsed.subtitles, *parsed.series_names])
