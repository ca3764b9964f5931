import httpx
import pytest

from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import (
    ForeignLinkError,
    GraphConnectionError,
    GraphRejectedError,
    GraphUnavailableError,
)
from app.integrations.graph.messages import fetch_message_page


def create_mocked_client(*outcomes):
    """Return a client whose requests end in `outcomes`, and the list that records those requests."""
    requests = []

    def handle_request(request):
        outcome = outcomes[len(requests)]
        requests.append(request)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    async def get_access_token(*, force_refresh):
        return "access-token"

    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return GraphClient(http_client, "https://graph.example/v1.0", get_access_token), requests


async def test_continuation_link_is_requested_verbatim_with_immutable_ids():
    link = "https://graph.example/v1.0/me/mailFolders('inbox')/messages/delta?$skiptoken=a%2Bb.c"
    graph, requests = create_mocked_client(httpx.Response(200, json={"value": []}))

    await fetch_message_page(graph, link)

    assert str(requests[0].url) == link
    assert requests[0].headers["Prefer"] == 'IdType="ImmutableId", odata.maxpagesize=50'


async def test_link_to_another_origin_is_refused():
    graph, _ = create_mocked_client()

    with pytest.raises(ForeignLinkError):
        await fetch_message_page(graph, "https://graph.example.other.example/v1.0/me/messages")


async def test_truncated_page_is_read_again():
    graph, _ = create_mocked_client(
        httpx.Response(200, text='{"value": [{"id'), httpx.Response(200, json={"value": [{"id": "a"}]})
    )

    page = await fetch_message_page(graph, "/me/messages")

    assert [message.id for message in page.value] == ["a"]


@pytest.mark.parametrize(
    ("outcome", "error_class"),
    [
        (httpx.ConnectError("refused"), GraphConnectionError),
        (httpx.ReadTimeout("timeout"), GraphUnavailableError),
        (httpx.Response(504, text="<html>Gateway Timeout</html>"), GraphUnavailableError),
        (httpx.Response(400, json={"error": {"code": "ErrorInvalidRecipients"}}), GraphRejectedError),
    ],
)
async def test_failed_write_is_classified_and_not_repeated(outcome, error_class):
    graph, requests = create_mocked_client(outcome)

    with pytest.raises(error_class):
        await graph.request("POST", "/me/messages/a/send")

    assert len(requests) == 1
