import re
from pathlib import Path

import pytest
from typer.testing import CliRunner

from hangok import cli
from hangok.videos.provider_config import ProviderConfigError, load_provider_config
from tests.videos.provider_server import API_KEY, build_provider_file

MANUAL_FILE = Path(__file__).parents[3] / "docs" / "video-provider.md"


@pytest.fixture
def load_text(tmp_path):
    def write_and_load(text, **write_options):
        path = tmp_path / "provider.toml"
        path.write_text(text, **write_options)
        return load_provider_config(path)

    return write_and_load


def test_file_with_bom_and_crlf_loads_like_a_plain_one(load_text):
    text = build_provider_file()

    assert load_text(text, encoding="utf-8-sig", newline="\r\n") == load_text(text)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"url": "https://platform.test/search"}, "must contain {query}"),
        ({"url": "https://platform.test/?q={query}&key={key}"}, "no other placeholder"),
        ({"url": "platform.test/?q={query}"}, "must start with http://"),
        ({"url": "https://platform.test:port/?q={query}"}, "not a valid URL"),
        ({"url": "https://{query}.test/"}, "a fixed host"),
        ({"embed_url": "https://platform.test/{id}"}, "must contain {videoId}"),
        ({"mapping": "results[.{"}, "search.mapping"),
        ({"timeout_seconds": 60}, "search.timeout_seconds"),
        ({"unavailable_pattern": "(blocked"}, "not a valid regular expression"),
        ({"unavailable_pattern": "(?i)blocked"}, "not every WebView supports"),
        ({"player_toml": "ended_pattern = '(ended'"}, "player.ended_pattern"),
        ({"player_toml": "redirect_origins = ['https://*.test']"}, "player.redirect_origins"),
        ({"lookup_url": "https://platform.test/videos"}, "lookup.url"),
        ({"top_level_toml": "terms_url = 'javascript:void(0)'"}, "terms_url"),
        ({"top_level_toml": "search_page_url = 'https://platform.test'"}, "search_page_url"),
        ({"top_level_toml": "budget = {daily_searches = 1, timezone = 'PT'}"}, "budget.timezone"),
        ({"top_level_toml": "budget = {daily_searches = 1, reserved_searches = 2}"}, "not exceed"),
    ],
)
def test_invalid_value_is_named_in_the_error(load_text, options, expected_message):
    with pytest.raises(ProviderConfigError, match=re.escape(expected_message)):
        load_text(build_provider_file(**options))


def test_misspelled_key_is_named_in_the_error(load_text):
    with pytest.raises(ProviderConfigError, match=r"search\.haeders"):
        load_text(build_provider_file().replace("headers", "haeders"))


def test_syntax_error_names_the_line(load_text):
    with pytest.raises(ProviderConfigError, match="line 2"):
        load_text("[search]\nurl = unquoted\n")


def test_error_omits_the_api_key(load_text):
    with pytest.raises(ProviderConfigError) as error_info:
        load_text(build_provider_file(url=f"https://platform.test/?key={API_KEY}"))

    assert API_KEY not in str(error_info.value)


def test_serve_exits_when_the_provider_file_is_missing(tmp_path, database_url):
    environment = {
        "HANGOK_DATABASE_URL": database_url,
        "HANGOK_JWT_SECRET": "0123456789abcdef" * 2,
        "HANGOK_VIDEO_PROVIDER_FILE": str(tmp_path / "missing.toml"),
    }

    result = CliRunner().invoke(cli.app, ["serve", "--port", "0"], env=environment)

    assert result.exit_code == 1
    assert "missing.toml" in result.stderr


@pytest.mark.parametrize("example_index", [0, 1])
def test_documented_example_is_valid(load_text, example_index):
    examples = re.findall(r"```toml(.*?)```", MANUAL_FILE.read_text(encoding="utf-8"), re.DOTALL)

    assert "/embed/a?" in load_text(examples[example_index]).player.build_embed_url("a")
