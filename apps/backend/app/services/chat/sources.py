from uuid import UUID

from app.models.emails import EmailItem
from app.models.notes import Note
from app.schemas.conversations import Citation

Source = EmailItem | Note


class SourceRegistry:
    """The mail and notes that one reply's model requests contained, under short ids such as S1.

    The model never sees a database id, so it can cite, read or propose only what was supplied to it.
    """

    def __init__(self) -> None:
        self._sources_by_id: dict[str, Source] = {}
        self._ids_by_row_id: dict[str | UUID, str] = {}

    def get_source_id(self, source: Source) -> str:
        """Return the id that `source` has, or will have once it is added."""
        return self._ids_by_row_id.get(source.id, f"S{len(self._sources_by_id) + 1}")

    def add_source(self, source: Source) -> None:
        source_id = self.get_source_id(source)
        self._sources_by_id[source_id] = source
        self._ids_by_row_id[source.id] = source_id

    def find_email(self, source_id: str) -> EmailItem | None:
        source = self._sources_by_id.get(source_id)
        return source if isinstance(source, EmailItem) else None

    def list_emails(self) -> list[EmailItem]:
        return [source for source in self._sources_by_id.values() if isinstance(source, EmailItem)]

    def build_citation(self, source_id: str, number: int) -> Citation | None:
        match self._sources_by_id.get(source_id):
            case EmailItem() as email:
                return Citation(
                    number=number,
                    type="email",
                    id=email.id,
                    thread_id=email.thread_id,
                    title=email.subject,
                    sender_name=email.from_name or email.from_address,
                    at=email.received_at,
                )
            case Note() as note:
                return Citation(
                    number=number, type="note", id=str(note.id), title=note.title, at=note.updated_at
                )
        return None
