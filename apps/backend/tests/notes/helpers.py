from uuid import uuid4


async def put_note(client, note_id, text, **fields):
    return await client.put(
        f"/notes/{note_id}", json={"title": "Plan", "bodyHtml": f"<p>{text}</p>", **fields}
    )


async def create_note(client, text="First draft", **fields):
    response = await put_note(client, uuid4(), text, **fields)
    return response.raise_for_status().json()


async def edit_note(client, note, text, **fields):
    """Save from an editor that loaded `note`."""
    response = await put_note(client, note["id"], text, baseVersion=note["version"], **fields)
    return response.raise_for_status().json()


async def list_notes(client, **parameters):
    return (await client.get("/notes", params=parameters)).json()["items"]


async def list_bodies(client):
    return [note["bodyHtml"] for note in await list_notes(client)]


async def create_conversation(client):
    conversation_id = str(uuid4())
    response = await client.post(
        f"/chats/{conversation_id}/messages", json={"id": str(uuid4()), "content": "Hi"}
    )
    response.raise_for_status()
    return conversation_id
