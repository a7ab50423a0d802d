"""Routes events to the sockets of one worker. All calls come from the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum
from uuid import UUID


class EventType(StrEnum):
    """Each value is also the PostgreSQL channel that the triggers notify."""

    # Makes the socket authenticate again; it is never sent to the client.
    REVOCATION = "revocation"
    RECORDS = "records"
    CONTENT = "content"


class Subscription:
    """One socket's unsent events. Duplicates coalesce, so a slow client uses constant memory."""

    def __init__(self) -> None:
        self._pending_types: set[EventType] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self._pending_types.add(event_type)
        self._has_events.set()

    async def wait_for_events(self, deadline: float) -> list[EventType]:
        """Return the pending events, or none at the loop time `deadline`."""
        with suppress(TimeoutError):
            async with asyncio.timeout_at(deadline):
                await self._has_events.wait()
        event_types = [item for item in EventType if item in self._pending_types]
        self._pending_types.clear()
        self._has_events.clear()
        return event_types


class EventHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[user_id]

    def count_subscriptions(self, user_id: UUID) -> int:
        return len(self._subscriptions.get(user_id, ()))

    def publish_event(self, event_type: EventType, user_id: UUID) -> None:
        for subscription in self._subscriptions.get(user_id, ()):
            subscription.add_event(event_type)

    def broadcast_event(self, event_type: EventType) -> None:
        for user_id in self._subscriptions:
            self.publish_event(event_type, user_id)
