import type { Note } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { notes } from './schema/notes';

export const cachedNotes = defineCachedTable(notes, (record: Note) => ({
  id: record.id,
  conversationId: record.conversationId,
  updatedAt: Date.parse(record.updatedAt),
  record,
}));
