from urllib.parse import parse_qs, urlsplit

import pytest

from tests.videos.provider_server import API_KEY, build_row

THUMBNAIL_URL = "https://images.test/1.jpg"

NESTED_SHAPE = pytest.param(
    {
        "mapping": "items[?id.videoId].{videoId: id.videoId, title: snippet.title, "
        "channel: snippet.channelTitle, thumbnailUrl: snippet.thumbnails.medium.url}"
    },
    {
        "items": [
            {"id": {"channelId": "channel-1"}},
            {
                "id": {"videoId": "42"},
                "snippet": {
                    "title": "밤편지",
                    "channelTitle": "반주",
                    "thumbnails": {"medium": {"url": THUMBNAIL_URL}},
                },
            },
        ]
    },
    id="nested objects",
)
FLAT_SHAPE = pytest.param(
    {
        "mapping": 'list[?allow_embed].{videoId: id, title: title, channel: "owner.name", '
        "thumbnailUrl: image}"
    },
    {
        "list": [
            {"id": "41", "title": "Not embeddable", "allow_embed": False},
            {
                "id": "42",
                "title": "밤편지",
                "owner.name": "반주",
                "image": THUMBNAIL_URL,
                "allow_embed": True,
            },
        ]
    },
    id="flat dotted keys",
)
ARRAY_SHAPE = pytest.param(
    {"mapping": "[].{videoId: id, title: name, channel: owner, thumbnailUrl: images[0]}"},
    [{"id": 42, "name": "밤편지", "owner": "반주", "images": [THUMBNAIL_URL]}],
    id="top-level array with numeric IDs",
)
PATH_SHAPE = pytest.param(
    {
        "mapping": "[].{videoId: split(uri, '/')[-1], title: name, channel: owner, "
        "thumbnailUrl: image}"
    },
    [
        {"uri": None, "name": "No path"},
        {"uri": "/videos/42", "name": "밤편지", "owner": "반주", "image": THUMBNAIL_URL},
    ],
    id="IDs inside paths",
)


def get_field_values(response, field_name):
    return [video[field_name] for video in response.json()["videos"]]


@pytest.mark.parametrize(
    ("provider_options", "body"), [NESTED_SHAPE, FLAT_SHAPE, ARRAY_SHAPE, PATH_SHAPE]
)
def test_mapping_converts_the_response_shape(search_videos, provider_server, body):
    provider_server.set_response(body)

    assert search_videos().json()["videos"] == [
        {
            "videoId": "42",
            "title": "밤편지",
            "channel": "반주",
            "thumbnailUrl": THUMBNAIL_URL,
            "fetchedAt": "2027-01-01T00:00:00Z",
        }
    ]


def test_query_reaches_the_provider_as_one_parameter(search_videos, provider_server):
    search_videos("R&B 100% key=1#2 {query} 노래방")

    assert parse_qs(urlsplit(provider_server.requests[0].path).query) == {
        "key": [API_KEY],
        "q": ["R&B 100% key=1#2 {query} 노래방"],
    }


def test_configured_headers_reach_the_provider(search_videos, provider_server):
    search_videos()

    assert provider_server.requests[0].headers["X-Api-Key"] == API_KEY


@pytest.mark.parametrize("query", ["", "  ", "가" * 301], ids=["empty", "blank", "too long"])
def test_invalid_query_returns_422(search_videos, query):
    assert search_videos(query).status_code == 422


def test_only_the_first_ten_videos_are_returned(search_videos, provider_server):
    provider_server.set_rows([build_row(videoId=letter) for letter in "abcdefghijkl"])

    assert get_field_values(search_videos(), "videoId") == list("abcdefghij")


def test_no_results_is_an_empty_list(search_videos, provider_server):
    provider_server.set_rows([])

    assert search_videos().json() == {"videos": []}


def test_repeated_video_is_returned_once(search_videos, provider_server):
    provider_server.set_rows([build_row(), build_row()])

    assert get_field_values(search_videos(), "videoId") == ["video-1"]


@pytest.mark.parametrize(
    "invalid_row",
    [
        None,
        "text",
        build_row(videoId=None),
        build_row(videoId="a/b"),
        build_row(title=" "),
        build_row(title=["list"]),
    ],
)
def test_invalid_row_is_skipped(search_videos, provider_server, invalid_row):
    provider_server.set_rows([invalid_row, build_row(videoId="valid")])

    assert get_field_values(search_videos(), "videoId") == ["valid"]


@pytest.mark.parametrize("field_name", ["title", "channel"])
def test_html_entities_are_decoded(search_videos, provider_server, field_name):
    provider_server.set_rows([build_row(**{field_name: "Don&#39;t &amp; &quot;Do&quot;"})])

    assert get_field_values(search_videos(), field_name) == ['Don\'t & "Do"']


def test_long_title_keeps_its_end(search_videos, provider_server):
    provider_server.set_rows([build_row(title="가" * 120 + " 남자키")])

    assert get_field_values(search_videos(), "title") == ["가" * 66 + "…" + "가" * 29 + " 남자키"]


def test_long_title_is_shortened_without_splitting_an_emoji(search_videos, provider_server):
    provider_server.set_rows([build_row(title="가" + "🎤" * 60)])

    assert get_field_values(search_videos(), "title") == ["가" + "🎤" * 32 + "…" + "🎤" * 16]


def test_emoji_that_the_provider_split_is_removed(search_videos, provider_server):
    provider_server.set_rows([build_row(title="밤편지\ud83c")])

    assert get_field_values(search_videos(), "title") == ["밤편지"]


def test_relative_thumbnail_url_is_resolved(search_videos, provider_server):
    provider_server.set_rows([build_row(thumbnailUrl="/images/밤 1.jpg")])

    assert get_field_values(search_videos(), "thumbnailUrl") == [
        f"{provider_server.url}/images/%EB%B0%A4%201.jpg"
    ]


def test_resolved_thumbnail_url_omits_the_api_key(search_videos, provider_server):
    provider_server.set_rows([build_row(thumbnailUrl="#none")])

    assert API_KEY not in search_videos().text


@pytest.mark.parametrize(
    "url", [None, "", "file:///image.jpg", "http://[", pytest.param("/" + "a" * 300, id="too long")]
)
def test_video_with_an_unusable_thumbnail_is_kept(search_videos, provider_server, url):
    provider_server.set_rows([build_row(thumbnailUrl=url)])

    assert get_field_values(search_videos(), "thumbnailUrl") == [""]
