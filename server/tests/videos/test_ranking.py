import pytest

from tests.videos.provider_server import build_row

QUERY = "응급실 izi 노래방"


@pytest.fixture
def rank_titles(search_videos, provider_server):
    def list_ranked_titles(titles, query=QUERY):
        provider_server.set_rows(
            [
                build_row(videoId=index, title=title, channel="채널")
                for index, title in enumerate(titles)
            ]
        )
        return [video["title"] for video in search_videos(query).json()["videos"]]

    return list_ranked_titles


@pytest.mark.parametrize(
    "title",
    [
        "[TJ노래방] 응급실(쾌걸춘향OST) - izi / TJ Karaoke",
        "[TJ노래방] 응급실(Live Ver.) - izi / TJ Karaoke",
        "응급실 - izi (KY.45117) [KY 금영노래방]",
        "izi - 응급실 (여자키) MR",
        "izi 응급실 피아노 반주",
        "Emergency Room - izi (Instrumental)",
    ],
)
def test_karaoke_track_moves_up(rank_titles, title):
    assert rank_titles(["응급실 가사", title]) == [title, "응급실 가사"]


@pytest.mark.parametrize(
    "title",
    [
        "[MV] izi _ 응급실",
        "izi '응급실' Official Music Video",
        "노래방에서 응급실 불러봤습니다",
        "일반인 노래방 라이브 izi 응급실",
        "응급실 노래방 cover",
        "[MR제거] izi - 응급실",
        "응급실 무반주",
    ],
)
def test_performance_moves_down(rank_titles, title):
    assert rank_titles([title, "응급실 가사"]) == ["응급실 가사", title]


def test_karaoke_tracks_keep_the_provider_order(rank_titles):
    titles = ["응급실 MR", "[TJ노래방] 응급실 / TJ Karaoke", "응급실 반주"]

    assert rank_titles(titles) == titles


@pytest.mark.parametrize("song", ["Live My Life", "노래방에서", "Mr Chu"])
def test_song_name_is_no_marker(rank_titles, song):
    ranked_titles = rank_titles([f"{song} MV", song, f"{song} 노래방"], f"{song} 노래방")

    assert ranked_titles == [f"{song} 노래방", song, f"{song} MV"]


@pytest.mark.parametrize("query", ["응급실 izi", "노래방에서 장범준"])
def test_search_without_the_keyword_keeps_the_provider_order(rank_titles, query):
    assert rank_titles(["공식 MV", "반주 MR"], query) == ["공식 MV", "반주 MR"]


def test_karaoke_track_after_the_tenth_row_is_listed(rank_titles):
    assert rank_titles(["응급실 직캠"] * 12 + ["응급실 MR"])[0] == "응급실 MR"


def test_karaoke_channel_marks_its_videos(search_videos, provider_server):
    provider_server.set_rows(
        [
            build_row(videoId="other", title="응급실", channel="izi"),
            build_row(videoId="karaoke", title="응급실", channel="금영 노래방 공식 채널"),
        ]
    )

    assert search_videos(QUERY).json()["videos"][0]["videoId"] == "karaoke"
