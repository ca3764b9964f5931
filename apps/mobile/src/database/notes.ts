import { and, desc, eq, max, sql } from 'drizzle-orm';

import type { Note } from '@/types/feed';
import type { NoteContent, NoteFilter, NoteLink, NoteSummary } from '@/types/notes';
import { convertRichTextToPlainText } from '@/utils/richText';
import { foldSearchText, splitSearchTerms } from '@/utils/searchText';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { conversations } from './schema/assistant';
import { notes } from './schema/notes';
import { containsTerm } from './searchConditions';

const SNIPPET_LENGTH = 200;

export type NoteRow = Omit<NoteSummary, 'syncState'>;

function buildTextColumns({ title, bodyHtml }: NoteContent) {
  const bodyText = convertRichTextToPlainText(bodyHtml).replace(/\s+/g, ' ');
  return {
    snippet: Array.from(bodyText.slice(0, 2 * SNIPPET_LENGTH))
      .slice(0, SNIPPET_LENGTH)
      .join(''),
    searchText: foldSearchText(`${title} ${bodyText}`),
  };
}

export const cachedNotes = defineCachedTable(notes, (record: Note) => ({
  id: record.id,
  conversationId: record.conversationId,
  updatedAt: Date.parse(record.updatedAt),
  title: record.title,
  isConflictCopy: record.isConflictCopy,
  ...buildTextColumns(record),
  record,
}));

function selectNoteRows(reader: Reader) {
  return reader
    .select({
      id: notes.id,
      title: notes.title,
      snippet: notes.snippet,
      updatedAt: notes.updatedAt,
      isConflictCopy: notes.isConflictCopy,
      conversation: { id: conversations.id, title: conversations.title },
    })
    .from(notes)
    .leftJoin(conversations, eq(conversations.id, notes.conversationId));
}

/** Most recently edited first. A note matches if it contains every term of `searchText`. */
export function listNoteRows(
  reader: Reader,
  { searchText = '', conversationId, limit }: NoteFilter,
): Promise<NoteRow[]> {
  return selectNoteRows(reader)
    .where(
      and(
        conversationId ? eq(notes.conversationId, conversationId) : undefined,
        ...splitSearchTerms(searchText).map((term) => containsTerm(notes.searchText, term)),
      ),
    )
    .orderBy(desc(notes.updatedAt), desc(notes.id))
    .limit(limit);
}

export function getNoteRow(reader: Reader, noteId: string): Promise<NoteRow | undefined> {
  return selectNoteRows(reader).where(eq(notes.id, noteId)).get();
}

export async function getNote(reader: Reader, noteId: string): Promise<Note | null> {
  const row = await reader
    .select({ record: notes.record })
    .from(notes)
    .where(eq(notes.id, noteId))
    .get();
  return row?.record ?? null;
}

export async function findNoteIdWithSameText(
  reader: Reader,
  content: NoteContent,
): Promise<string | null> {
  const row = await reader
    .select({ id: notes.id })
    .from(notes)
    .where(
      and(
        sql`${notes.conversationId} is ${content.conversationId}`,
        eq(notes.searchText, buildTextColumns(content).searchText),
      ),
    )
    .get();
  return row?.id ?? null;
}

export function countNotes(reader: Reader): Promise<number> {
  return reader.$count(notes);
}

/** The conversations that have notes, starting with that of the most recently edited note. */
export function listNoteLinks(reader: Reader, limit: number): Promise<NoteLink[]> {
  return reader
    .select({ id: conversations.id, title: conversations.title })
    .from(notes)
    .innerJoin(conversations, eq(conversations.id, notes.conversationId))
    .groupBy(conversations.id)
    .orderBy(desc(max(notes.updatedAt)))
    .limit(limit);
}
