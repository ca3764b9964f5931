import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/api';
import type { Note } from '@/types/feed';

export type SavedNote = Schemas['SavedNote'];

export async function putNote(
  http: AxiosInstance,
  noteId: string,
  update: Schemas['NoteUpdate'],
): Promise<SavedNote> {
  const response = await http.put<SavedNote>(`/notes/${noteId}`, update);
  return response.data;
}

export async function resolveNoteConflict(http: AxiosInstance, noteId: string): Promise<Note> {
  const response = await http.post<Note>(`/notes/${noteId}/resolve-conflict`);
  return response.data;
}

export async function deleteNote(
  http: AxiosInstance,
  noteId: string,
  baseVersion: number,
): Promise<void> {
  await http.delete(`/notes/${noteId}`, { params: { baseVersion } });
}
