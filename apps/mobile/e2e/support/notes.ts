import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '@/types/api';
import type { Note } from '@/types/feed';

import { expect } from './fixtures';
import type { Member } from './member';

/** Saves a note as another device would. */
export async function putNote(
  member: Member,
  update: Schemas['NoteUpdate'],
  noteId: string = randomUUID(),
): Promise<Note> {
  const response = await member.api.put(`/notes/${noteId}`, { data: update });
  await expect(response).toBeOK();
  return (await response.json()) as Note;
}

export async function listServerNotes(member: Member): Promise<Note[]> {
  return (await member.getJson<{ items: Note[] }>('/notes')).items;
}

export function getNoteCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getNoteBody(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Note text' });
}

export async function writeNote(page: Page, title: string, text: string): Promise<void> {
  await page.getByRole('button', { name: 'New note', exact: true }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getNoteBody(page).fill(text);
}
