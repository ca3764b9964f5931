import asyncio
from dataclasses import dataclass, field
from uuid import uuid4

import httpx

from dev.fakes.model import FakeModel, FakeToolCall, ScriptedResponse
from tests.polling import wait_until


def create_id() -> str:
    return str(uuid4())


@dataclass
class Chat:
    """One conversation, driven through the API."""

    client: httpx.AsyncClient
    id: str = field(default_factory=create_id)

    async def post_message(self, content: str, **fields) -> httpx.Response:
        body = {"id": create_id(), "content": content, **fields}
        return await self.client.post(f"/chats/{self.id}/messages", json=body)

    async def send_message(self, content: str, **fields) -> dict:
        """Returns the reply."""
        return (await self.post_message(content, **fields)).raise_for_status().json()["reply"]

    def get_reply_path(self, message_id: str) -> str:
        return f"/chats/{self.id}/messages/{message_id}/reply"

    async def get_reply(self, message_id: str) -> dict:
        return (await self.client.get(self.get_reply_path(message_id))).json()

    async def stop_reply(self, message_id: str, **body) -> dict:
        response = await self.client.post(f"{self.get_reply_path(message_id)}/stop", json=body)
        return response.raise_for_status().json()


@dataclass
class PausedReply:
    message_id: str
    request: asyncio.Task[httpx.Response]


async def start_paused_reply(chat: Chat, fake_model: FakeModel, **fields) -> PausedReply:
    """The model sends "First half", then " second half" after `fake_model.resume_responses()`."""
    script_reply(fake_model, "First half", content_after_resume=" second half")
    message_id = fields.pop("id", create_id())
    request = asyncio.create_task(chat.post_message("Hello", id=message_id, **fields))

    async def has_first_half():
        reply = await chat.get_reply(message_id)
        return (reply.get("status"), reply.get("content")) == ("sending", "First half")

    await wait_until(has_first_half)
    return PausedReply(message_id, request)


def script_reply(fake_model: FakeModel, content: str = "", **fields) -> None:
    fake_model.queue_responses(ScriptedResponse(task="chat", content=content, **fields))


def script_tool_call(fake_model: FakeModel, name: str, arguments, content: str = "") -> None:
    script_reply(fake_model, content, tool_calls=[FakeToolCall(name=name, arguments=arguments)])


def get_last_chat_request(fake_model: FakeModel):
    return fake_model.find_requests("chat")[-1]


def list_history(fake_model: FakeModel) -> list[str]:
    return [message.content for message in get_last_chat_request(fake_model).messages[1:-1]]


def get_last_tool_result(fake_model: FakeModel) -> str:
    return [
        message.content for message in get_last_chat_request(fake_model).messages if message.role == "tool"
    ][-1]


async def list_feed_rows(client: httpx.AsyncClient, resource: str) -> list[dict]:
    return (await client.get("/changes")).json()[resource]


async def create_note(client: httpx.AsyncClient, title: str, text: str, **fields) -> dict:
    body = {"title": title, "bodyHtml": f"<p>{text}</p>", **fields}
    return (await client.put(f"/notes/{create_id()}", json=body)).raise_for_status().json()


async def create_memory(client: httpx.AsyncClient, fact: str) -> dict:
    return (await client.post("/memories", json={"id": create_id(), "fact": fact})).raise_for_status().json()


async def list_facts(client: httpx.AsyncClient) -> list[str]:
    return [memory["fact"] for memory in (await client.get("/memories")).json()["items"]]
