"""SIGTERM lets a process finish its current work."""

import signal

from fault_tests.support.polling import wait_until
from fault_tests.support.providers import BEFORE_SUBMISSION
from fault_tests.support.sockets import open_socket
from tests.chat.helpers import Chat, start_paused_reply

SERVICE_RESTART_CLOSE_CODE = 1012


async def test_api_finishes_its_reply_before_it_exits(deployment, fake_model, member):
    api = deployment.apis[0]
    paused_reply = await start_paused_reply(Chat(member.client), fake_model)

    api.send_signal(signal.SIGTERM)
    await wait_until(lambda: "Waiting for connections to close" in api.read_current_log())
    fake_model.resume_responses()
    await api.wait_for_exit()

    assert (await paused_reply.request).json()["reply"]["content"] == "First half second half"


async def test_api_closes_its_sockets_before_it_exits(deployment, member):
    api = deployment.apis[0]
    async with open_socket(api, member) as socket:
        api.send_signal(signal.SIGTERM)
        await api.wait_for_exit()
        await socket.wait_closed()

    assert socket.close_code == SERVICE_RESTART_CLOSE_CODE


async def test_worker_finishes_its_send_before_it_exits(deployment, holds, member):
    hold = holds.add(BEFORE_SUBMISSION, member.email)
    await member.send_mail()
    worker = deployment.find_worker(await hold.wait_until_reached())

    worker.send_signal(signal.SIGTERM)
    await wait_until(lambda: "Warm shutdown" in worker.output_path.read_text())
    hold.release()
    exit_code = await worker.wait_for_exit()

    [draft] = await member.read_feed("drafts")
    assert (exit_code, draft["status"]) == (0, "sent")
