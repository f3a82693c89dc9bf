async def test_health_needs_no_token(anonymous_client):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_unknown_route_has_the_common_error_shape(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}
