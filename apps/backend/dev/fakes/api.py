from fastapi import FastAPI

from dev.fakes.entra import discovery, pages, token_endpoint
from dev.fakes.errors import ProviderError, handle_provider_error
from dev.fakes.graph import attachments, batch, calendar, delta, drafts, messages
from dev.fakes.graph.access import GRAPH_PREFIX
from dev.fakes.model import create_model_router
from dev.fakes.services import FakeServices


def create_fakes_api(fakes: FakeServices) -> FastAPI:
    api = FastAPI(title="Clearday fake services", exception_handlers={ProviderError: handle_provider_error})
    api.state.fakes = fakes
    api.include_router(create_model_router(fakes.model))
    for graph_module in (delta, messages, drafts, attachments, calendar, batch):
        api.include_router(graph_module.router, prefix=GRAPH_PREFIX, include_in_schema=False)
    for entra_module in (discovery, pages, token_endpoint):
        api.include_router(entra_module.router, include_in_schema=False)
    return api
