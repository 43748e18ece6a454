def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_answers_head(client):
    assert client.head("/health").status_code == 200


def test_ready_reports_ok(client):
    assert client.get("/ready").json() == {"status": "ok"}
