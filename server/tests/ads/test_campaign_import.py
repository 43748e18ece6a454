import pytest

HEADER = "id,headline,link_url"
MIC_ROW = "mic,Wireless mic,https://a.test/mic"
ROOM_ROW = "room,Coin karaoke,https://a.test/room"


def test_keeps_campaigns_that_the_file_omits(import_ads, get_campaign_ids):
    import_ads([HEADER, MIC_ROW])

    import_ads([HEADER, ROOM_ROW])

    assert get_campaign_ids() == ["mic", "room"]


def test_absent_column_keeps_the_stored_value(import_ads, get_campaign_ids):
    import_ads([f"{HEADER},end_date", f"{MIC_ROW},2026-12-31"])

    import_ads([HEADER, MIC_ROW, ROOM_ROW])

    assert get_campaign_ids() == ["room"]


def test_remove_missing_deletes_campaigns_that_the_file_omits(import_ads, get_campaign_ids):
    import_ads([HEADER, MIC_ROW])

    import_ads([HEADER, ROOM_ROW], "--remove-missing")

    assert get_campaign_ids() == ["room"]


def test_remove_missing_with_only_a_header_deletes_every_campaign(import_ads, get_campaign_ids):
    import_ads([HEADER, MIC_ROW])

    import_ads([HEADER], "--remove-missing")

    assert get_campaign_ids() == []


def test_dry_run_writes_nothing(import_ads, get_campaign_ids):
    import_ads([HEADER, MIC_ROW], "--dry-run")

    assert get_campaign_ids() == []


def test_prints_the_change_counts(import_ads):
    import_ads([HEADER, MIC_ROW])

    result = import_ads([HEADER, "mic,Studio mic,https://a.test/mic", ROOM_ROW])

    assert result.stdout.startswith("Campaigns: 1 added, 1 changed, 0 removed.\n")


def test_reads_a_file_that_korean_excel_saved(client, import_ads):
    import_ads(["ID,Headline,Link URL", "mic,무선 마이크,https://a.test"], encoding="cp949")

    assert client.get("/ads").json()["campaigns"][0]["headline"] == "무선 마이크"


def test_percent_encodes_hangul_in_a_link(client, import_ads):
    import_ads([HEADER, "mic,Mic,https://a.test/곡"])

    assert client.get("/ads").json()["campaigns"][0]["linkUrl"] == "https://a.test/%EA%B3%A1"


@pytest.mark.parametrize("link_url", ["http://a.test", "tel:0600000000", "a.test", ""])
def test_refuses_a_link_that_is_not_https(import_ads, link_url):
    result = import_ads([HEADER, f"mic,Mic,{link_url}"])

    assert "expected a URL that starts with https://" in result.stderr


def test_an_invalid_row_prevents_the_whole_import(import_ads, get_campaign_ids):
    import_ads([HEADER, MIC_ROW, "room,,https://a.test"])

    assert get_campaign_ids() == []


def test_refuses_a_duplicate_id(import_ads):
    result = import_ads([HEADER, MIC_ROW, MIC_ROW])

    assert "Row 3, column 'id', value 'mic': an earlier row has the same id" in result.stderr


def test_refuses_an_end_date_before_the_start_date(import_ads):
    result = import_ads([f"{HEADER},start_date,end_date", f"{MIC_ROW},2027-03-02,2027-03-01"])

    assert "expected a date on or after start_date=2027-03-02" in result.stderr


def test_refuses_to_store_more_than_200_campaigns(import_ads):
    import_ads([HEADER, *(f"{index},Mic,https://a.test" for index in range(200))])

    result = import_ads([HEADER, MIC_ROW])

    assert "At most 200 campaigns can be stored" in result.stderr
