from datetime import datetime

import pytest


def test_lists_no_campaign_before_an_import(client):
    assert client.get("/ads").json() == {"campaigns": []}


def test_returns_the_fields_of_a_campaign(client, import_ads):
    import_ads(
        [
            "id,headline,body,action_label,link_url,image_url",
            "mic,무선 마이크,집에서도 노래방처럼,구경하기,https://a.test/mic,https://a.test/mic.png",
        ]
    )

    assert client.get("/ads").json()["campaigns"] == [
        {
            "id": "mic",
            "headline": "무선 마이크",
            "body": "집에서도 노래방처럼",
            "actionLabel": "구경하기",
            "linkUrl": "https://a.test/mic",
            "imageUrl": "https://a.test/mic.png",
        }
    ]


def test_omits_campaigns_in_another_language(import_ads, get_campaign_ids):
    import_ads(
        [
            "id,headline,link_url,language",
            "any,Mic,https://a.test,",
            "english,Mic,https://a.test,EN",
            "korean,마이크,https://a.test,ko",
        ]
    )

    assert get_campaign_ids(language="en") == ["any", "english"]


def test_omits_campaigns_for_another_placement(import_ads, get_campaign_ids):
    import_ads(
        [
            "id,headline,link_url,placement",
            "any,Mic,https://a.test,",
            "banner,Mic,https://a.test,banner",
            "interstitial,Mic,https://a.test,interstitial",
        ]
    )

    assert get_campaign_ids(placement="interstitial") == ["any", "interstitial"]


@pytest.mark.parametrize(
    ("current_time", "expected_ids"),
    [
        ("2027-02-28T14:59:59Z", []),
        ("2027-02-28T15:00:00Z", ["march"]),
        ("2027-03-31T14:59:59Z", ["march"]),
        ("2027-03-31T15:00:00Z", []),
    ],
)
def test_a_campaign_runs_on_its_dates_in_korea(
    import_ads, get_campaign_ids, fake_clock, current_time, expected_ids
):
    import_ads(
        [
            "id,headline,link_url,start_date,end_date",
            "march,Mic,https://a.test,2027-03-01,2027-03-31",
        ]
    )
    fake_clock.current_time = datetime.fromisoformat(current_time)

    assert get_campaign_ids() == expected_ids


def test_returns_422_for_an_unknown_placement(client):
    assert client.get("/ads", params={"placement": "popup"}).status_code == 422
