from tests.record_factories import pull_all


async def list_messages(client):
    """Return the fields of the chat messages that a device would pull, oldest first."""
    records = (await pull_all(client)).values()
    return [record["fields"] for record in records if record["entity"] == "chatMessage"]
