import { eq } from 'drizzle-orm';

import type { NoteEdit } from '@/types/notes';

import type { Reader, Transaction } from './localDatabase';
import { noteEdits } from './schema/notes';

/** An editor holds the edit as it began; this returns it as of its latest acknowledged save. */
export async function getCurrentEdit(reader: Reader, edit: NoteEdit): Promise<NoteEdit> {
  return (await reader.select().from(noteEdits).where(eq(noteEdits.id, edit.id)).get()) ?? edit;
}

export async function setCurrentEdit(transaction: Transaction, edit: NoteEdit): Promise<void> {
  await transaction
    .insert(noteEdits)
    .values(edit)
    .onConflictDoUpdate({ target: noteEdits.id, set: edit });
}
