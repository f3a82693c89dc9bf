async def test_guide_needs_no_authentication(anonymous_client):
    response = await anonymous_client.get("/assistant/guide")

    assert len(response.json()["articles"]) >= 25


async def test_every_source_has_a_web_address(anonymous_client):
    articles = (await anonymous_client.get("/assistant/guide")).json()["articles"]

    schemes = {source["url"].split("://")[0] for item in articles for source in item["sources"]}
    assert schemes == {"http", "https"}
