import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { ChangePage, EmailItem, Memory, Note, Profile } from '@/types/feed';

import type { FakeResponse } from '../fakeServer';

const EMAIL_COUNT = 3;
const POLL_INTERVAL_MS = 100;

export const API_URL = String(process.env.SYNC_API_URL);
const CONTROL_URL = String(process.env.SYNC_CONTROL_URL);

export interface Member {
  token: string;
  profile: Profile;
}

/** The resources that the schedules edit, each sorted by id. */
export interface Snapshot {
  emails: EmailItem[];
  memories: Memory[];
  notes: Note[];
  profiles: Profile[];
}

/** Uses node:http, because the React Native preset replaces `fetch`. */
export async function sendRequest(
  method: string,
  url: string,
  authorization: string,
  body?: string,
): Promise<FakeResponse> {
  const headers = { Authorization: authorization, 'Content-Type': 'application/json' };
  const [response] = (await once(request(url, { method, headers }).end(body), 'response')) as [
    IncomingMessage,
  ];
  const responseText = await text(response);
  return { status: response.statusCode, data: responseText ? JSON.parse(responseText) : undefined };
}

async function callServer<Body>(
  method: string,
  url: string,
  token = '',
  body?: object,
): Promise<Body> {
  const { status = 0, data } = await sendRequest(
    method,
    url,
    `Bearer ${token}`,
    JSON.stringify(body),
  );
  if (status >= 400)
    throw new Error(`${method} ${url} failed: status=${status}, ${JSON.stringify(data)}`);
  return data as Body;
}

export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.id.localeCompare(second.id));
}

/** Reads the whole change feed without the app's code. */
export async function readServerSnapshot({ token }: Member): Promise<Snapshot> {
  const pages = [await callServer<ChangePage>('GET', `${API_URL}/changes`, token)];
  for (let page = pages[0]; page?.hasMore; page = pages.at(-1)) {
    const url = `${API_URL}/changes?cursor=${encodeURIComponent(page.nextCursor)}`;
    pages.push(await callServer<ChangePage>('GET', url, token));
  }
  return {
    emails: sortById(pages.flatMap((page) => page.emails)),
    memories: sortById(pages.flatMap((page) => page.memories)),
    notes: sortById(pages.flatMap((page) => page.notes)),
    profiles: pages.flatMap((page) => page.profiles),
  };
}

async function isMailTriaged(member: Member): Promise<boolean> {
  const { emails } = await readServerSnapshot(member);
  return emails.filter((email) => email.triage !== 'pending').length === EMAIL_COUNT;
}

/** A member whose mailbox holds a few triaged messages. */
export async function createMember(): Promise<Member> {
  const email = `alex@${randomUUID()}.example`;
  const { token } = await callServer<{ token: string }>('POST', `${CONTROL_URL}/members`, '', {
    email,
    role: 'admin',
  });
  const member = { token, profile: await callServer<Profile>('GET', `${API_URL}/me`, token) };
  for (let index = 0; index < EMAIL_COUNT; index += 1) {
    await callServer('POST', `${CONTROL_URL}/mailboxes/${email}/composed-messages`, '', {
      subject: `Request ${index}`,
      text: 'Can you approve this?',
    });
  }
  await callServer('POST', `${API_URL}/mail/sync`, token);
  while (!(await isMailTriaged(member))) await setTimeout(POLL_INTERVAL_MS);
  return member;
}

/** Leaves one note and no memory, so that every schedule starts with something to compete for. */
export async function resetMember(member: Member, noteBodyHtml: string): Promise<void> {
  const { token } = member;
  const { notes, memories } = await readServerSnapshot(member);
  for (const { id } of notes) await callServer('DELETE', `${API_URL}/notes/${id}`, token);
  for (const { id } of memories) await callServer('DELETE', `${API_URL}/memories/${id}`, token);
  await callServer('PUT', `${API_URL}/notes/${randomUUID()}`, token, {
    title: 'Note',
    bodyHtml: noteBodyHtml,
  });
}
