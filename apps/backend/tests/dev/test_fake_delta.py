from datetime import UTC, datetime, timedelta

DELTA_PATH = (
    "/me/mailFolders/inbox/messages/delta?$select=subject,isRead"
    "&$filter=receivedDateTime ge 2020-01-01T00:00:00Z&$orderby=receivedDateTime desc"
)


async def read_round(graph, link=DELTA_PATH):
    entries = []
    while True:
        page = (await graph.get(link)).raise_for_status().json()
        entries += page["value"]
        if "@odata.deltaLink" in page:
            return entries, page["@odata.deltaLink"]
        link = page["@odata.nextLink"]


def deliver_daily(outlook, subjects):
    for days_ago, subject in enumerate(subjects):
        outlook.deliver_message(subject=subject, received_at=datetime.now(UTC) - timedelta(days=days_ago))


async def test_initial_round_pages_newest_first(graph, outlook):
    deliver_daily(outlook, ["a", "b", "c", "d", "e"])

    entries, _ = await read_round(graph)

    assert [entry["subject"] for entry in entries] == ["a", "b", "c", "d", "e"]


async def test_filtered_round_stops_at_the_cap(graph, outlook):
    outlook.behavior.delta_cap = 3
    deliver_daily(outlook, ["a", "b", "c", "d", "e"])

    entries, _ = await read_round(graph)

    assert [entry["subject"] for entry in entries] == ["a", "b", "c"]


async def test_message_that_arrives_during_a_round_is_in_the_next_round(graph, outlook):
    deliver_daily(outlook, ["a", "b", "c"])
    first_page = (await graph.get(DELTA_PATH)).json()
    outlook.deliver_message(subject="late")
    _, delta_link = await read_round(graph, first_page["@odata.nextLink"])

    entries, _ = await read_round(graph, delta_link)

    assert [entry["subject"] for entry in entries] == ["late"]


async def test_read_change_is_a_partial_entry(graph, outlook):
    message = outlook.deliver_message()
    _, delta_link = await read_round(graph)
    outlook.mark_read(message.id)

    entries, _ = await read_round(graph, delta_link)

    assert set(entries[0]) == {"@odata.type", "id", "isRead", "parentFolderId"}


async def test_archived_message_is_a_removal(graph, outlook):
    message = outlook.deliver_message()
    _, delta_link = await read_round(graph)
    outlook.move_message(message.id, "archive")

    entries, _ = await read_round(graph, delta_link)

    assert entries == [{"id": message.id, "@removed": {"reason": "deleted"}}]


async def test_expired_cursor_is_a_410(graph, outlook):
    _, delta_link = await read_round(graph)
    outlook.arm_fault("delta_expired")

    response = await graph.get(delta_link)

    assert response.status_code == 410


async def test_default_id_changes_when_the_message_moves(graph, outlook):
    outlook.deliver_message()
    del graph.headers["Prefer"]
    entries, _ = await read_round(graph)

    response = await graph.post(f"/me/messages/{entries[0]['id']}/move", json={"destinationId": "archive"})

    assert response.json()["id"] != entries[0]["id"]
