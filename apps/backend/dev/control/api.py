from fastapi import FastAPI

from app.context import AppContext
from dev.control import mailboxes, members, providers
from dev.fakes.api import create_fakes_api
from dev.fakes.services import FakeServices


def create_controlled_fakes_api(fakes: FakeServices, context: AppContext) -> FastAPI:
    """The fakes with the control routes, which reach the database and the API through `context`."""
    api = create_fakes_api(fakes)
    api.state.context = context
    for module in (members, mailboxes, providers):
        api.include_router(module.router, prefix="/control")
    return api
