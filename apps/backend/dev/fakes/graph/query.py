"""The OData query options that the fake understands."""

import operator
import re
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import TypeVar

from dev.fakes.exchange.message import Message
from dev.fakes.graph.access import GraphCall
from dev.fakes.graph.errors import InvalidQueryError
from dev.fakes.schema import JsonObject

DATE_CONDITION = re.compile(r"receivedDateTime (ge|gt|le|lt) (\S+)")
MESSAGE_ID_CONDITION = re.compile(r"internetMessageId eq '((?:[^']|'')*)'")
COMPARISONS = {"ge": operator.ge, "gt": operator.gt, "le": operator.le, "lt": operator.lt}

Item = TypeVar("Item")
MessagePredicate = Callable[[Message], bool]


def parse_filter(expression: str) -> MessagePredicate:
    conditions = [parse_condition(condition) for condition in expression.split(" and ") if condition]
    return lambda message: all(condition(message) for condition in conditions)


def parse_condition(condition: str) -> MessagePredicate:
    if match := DATE_CONDITION.fullmatch(condition):
        compare, bound = COMPARISONS[match[1]], datetime.fromisoformat(match[2])
        return lambda message: compare(message.received_at.replace(microsecond=0), bound)
    if match := MESSAGE_ID_CONDITION.fullmatch(condition):
        internet_message_id = match[1].replace("''", "'")
        return lambda message: message.internet_message_id == internet_message_id
    raise InvalidQueryError(f"Unsupported $filter condition: {condition}")


def apply_select(resource: JsonObject, select: str) -> JsonObject:
    if not select:
        return resource
    selected_names = select.split(",")
    if unknown_names := [name for name in selected_names if name not in resource]:
        raise InvalidQueryError(f"Could not find a property named '{unknown_names[0]}'.")
    return {name: resource[name] for name in ("id", *selected_names)}


def build_page(call: GraphCall, items: Sequence[Item], serialize: Callable[[Item], JsonObject]) -> JsonObject:
    query = call.request.query_params
    start = int(query.get("$skip", 0))
    end = start + min(int(query.get("$top", call.page_size)), call.mailbox.behavior.max_page_size)
    page: JsonObject = {"value": [serialize(item) for item in items[start:end]]}
    if end < len(items):
        page["@odata.nextLink"] = str(call.request.url.include_query_params(**{"$skip": end}))
    return page
