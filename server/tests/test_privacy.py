import pytest


@pytest.fixture
def operator_name():
    return "한곡 주식회사"


@pytest.fixture
def settings(settings, operator_name):
    contact = operator_name and "privacy@example.com"
    return settings.model_copy(update={"operator_name": operator_name, "operator_contact": contact})


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_heading"),
    [
        ("", "ko-KR,en;q=0.8", "개인정보 처리방침"),
        ("", "fr", "Privacy policy"),
        ("?language=en", "ko-KR", "Privacy policy"),
    ],
)
def test_page_is_in_the_requested_language(client, query, accept_language, expected_heading):
    response = client.get(f"/privacy{query}", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_heading}</h1>" in response.text


@pytest.mark.parametrize("language", ["en", "ko"])
@pytest.mark.parametrize(
    "expected_html",
    ["<dt>한곡 주식회사</dt>", 'href="mailto:privacy@example.com"', 'href="account/delete"'],
)
def test_page_names_the_operator_and_the_deletion_page(client, language, expected_html):
    assert expected_html in client.get(f"/privacy?language={language}").text


@pytest.mark.parametrize("operator_name", ["<b>R&D</b>"])
def test_operator_name_stays_text(client):
    assert "&lt;b&gt;R&amp;D&lt;/b&gt;" in client.get("/privacy").text


@pytest.mark.parametrize("operator_name", [None])
def test_page_refers_to_the_store_without_operator_settings(client):
    assert "store page" in client.get("/privacy").text
