import { mailApi } from '@/store/mailApi';
import { memoriesApi } from '@/store/memoriesApi';
import { notesApi } from '@/store/notesApi';
import { profileApi } from '@/store/profileApi';
import { outboxApi } from '@/store/syncApi';

import type { Device } from './device';
import type { DeviceAction } from './schedule';

const EMAIL_UPDATES = [
  { isRead: true },
  { isRead: false },
  { handled: true },
  { handled: false },
  { triage: 'fyi' },
] as const;

/** Typing only appends unique words, so a note's words show which saves it descends from. */
export class TextLog {
  readonly typedWords: string[] = [];
  /** The words that a user saw in a note when they deleted it. Only these may disappear. */
  readonly deletions = new Set<string[]>();

  createWord(): string {
    const word = `w${this.typedWords.length}`;
    this.typedWords.push(word);
    return word;
  }
}

export function splitWords(bodyHtml: string): string[] {
  return bodyHtml.split(' ').filter(Boolean);
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

async function openEditor(device: Device, noteId?: string): Promise<void> {
  device.editor = await device.store
    .dispatch(notesApi.endpoints.openNote.initiate({ noteId }))
    .unwrap();
}

async function openNote(device: Device, choice: number): Promise<void> {
  // Ids are random, so the text decides the order and a seed picks the same note in each run.
  const { notes } = await device.readSnapshot();
  notes.sort((first, second) => first.bodyHtml.localeCompare(second.bodyHtml));
  await openEditor(device, pickItem(notes, choice)?.id);
}

async function typeInNote(device: Device, choice: number, log: TextLog): Promise<void> {
  if (!device.editor) await openNote(device, choice);
  if (!device.editor) return;
  const { edit, content } = device.editor;
  device.editor = {
    edit,
    content: { ...content, bodyHtml: `${content.bodyHtml} ${log.createWord()}` },
  };
  await device.store.dispatch(notesApi.endpoints.saveNote.initiate(device.editor)).unwrap();
}

async function deleteNote(device: Device, choice: number, log: TextLog): Promise<void> {
  if (!device.editor) await openNote(device, choice);
  if (!device.editor) return;
  const { edit, content } = device.editor;
  device.editor = null;
  const writeId = await device.store
    .dispatch(notesApi.endpoints.deleteNote.initiate({ edit }))
    .unwrap();
  if (writeId === null) return;
  device.undoableDeletion = { writeId, words: splitWords(content.bodyHtml) };
  log.deletions.add(device.undoableDeletion.words);
}

async function undoDeletion(device: Device, _choice: number, log: TextLog): Promise<void> {
  if (!device.undoableDeletion) return;
  const { writeId, words } = device.undoableDeletion;
  const isCanceled = await device.store
    .dispatch(outboxApi.endpoints.cancelWrite.initiate(writeId))
    .unwrap();
  if (isCanceled) log.deletions.delete(words);
}

async function updateEmail(device: Device, choice: number): Promise<void> {
  const { emails } = await device.readSnapshot();
  emails.sort((first, second) => first.subject.localeCompare(second.subject));
  const email = pickItem(emails, choice);
  const fields = pickItem(EMAIL_UPDATES, choice);
  if (!email || !fields) return;
  const update = { emailIds: [email.id], fields, isUndoable: choice % 2 === 0 };
  await device.store.dispatch(mailApi.endpoints.updateEmails.initiate(update)).unwrap();
}

async function editMemory(device: Device, choice: number): Promise<void> {
  const { createMemory, updateMemory, deleteMemory } = memoriesApi.endpoints;
  const { memories } = await device.readSnapshot();
  memories.sort((first, second) => first.fact.localeCompare(second.fact));
  const memory = pickItem(memories, choice);
  const fact = `Manages project ${choice}`;

  if (!memory || choice % 3 === 0)
    await device.store.dispatch(createMemory.initiate(fact)).unwrap();
  else if (choice % 3 === 1)
    await device.store.dispatch(updateMemory.initiate({ id: memory.id, fact })).unwrap();
  else await device.store.dispatch(deleteMemory.initiate(memory)).unwrap();
}

type PerformAction = (device: Device, choice: number, log: TextLog) => unknown;

export const DEVICE_ACTIONS: Record<DeviceAction, PerformAction> = {
  typeInNote,
  openNote,
  startNote: (device) => openEditor(device),
  deleteNote,
  undoDeletion,
  updateEmail,
  editMemory,
  changeSignature: ({ store }, choice) =>
    store
      .dispatch(profileApi.endpoints.updateProfile.initiate({ signature: `Alex ${choice}` }))
      .unwrap(),
  pull: (device) => device.startPull(),
  disconnect: (device) => device.platform.setOnline(false),
  reconnect: (device) => device.platform.setOnline(true),
  restart: (device) => device.restart(),
};
