def test_cors_allows_a_configured_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:5173"


def test_cors_omits_other_origins(client):
    response = client.get("/health", headers={"Origin": "http://localhost:9999"})

    assert "Access-Control-Allow-Origin" not in response.headers
