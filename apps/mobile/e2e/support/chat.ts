import { randomUUID } from 'node:crypto';

import { type APIRequestContext, type Locator, type Page, expect } from '@playwright/test';

import { pressButton } from './inbox';
import type { Member } from './member';

interface ScriptedReply {
  /** Selects the request by its text. The fake model is shared, so it must be unique to a test. */
  matchText: string;
  content?: string;
  /** Holds the stream after `content` until `resumeReply` is called. */
  contentAfterResume?: string;
  statusCode?: number;
  toolCalls?: { name: string; arguments: object }[];
}

export async function scriptReply(control: APIRequestContext, reply: ScriptedReply): Promise<void> {
  const data = { responses: [{ task: 'chat', ...reply }] };
  await expect(await control.post('/control/model/responses', { data })).toBeOK();
}

export async function resumeReply(control: APIRequestContext, matchText: string): Promise<void> {
  await expect(await control.post('/control/model/resume', { data: { matchText } })).toBeOK();
}

export async function countChatRequests(control: APIRequestContext, text: string): Promise<number> {
  const response = await control.get('/control/model/requests');
  const { items } = (await response.json()) as { items: object[] };
  return items
    .map((request) => JSON.stringify(request))
    .filter((request) => request.includes('# Task: chat') && request.includes(text)).length;
}

/** Sends a message through the API, as another device would. Returns the conversation's id. */
export async function postMessage(
  member: Member,
  content: string,
  conversationId: string = randomUUID(),
): Promise<string> {
  const data = { id: randomUUID(), content };
  await expect(await member.api.post(`/chats/${conversationId}/messages`, { data })).toBeOK();
  return conversationId;
}

export async function addMemory(member: Member, fact: string): Promise<void> {
  await expect(await member.api.post('/memories', { data: { id: randomUUID(), fact } })).toBeOK();
}

export async function listFacts(member: Member): Promise<string[]> {
  const { items } = await member.getJson<{ items: { fact: string }[] }>('/memories');
  return items.map((memory) => memory.fact);
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Ask anything' });
}

export function getConversationRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getExchangeList(page: Page): Locator {
  return page.getByTestId('exchange-list');
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export async function startChat(page: Page, text: string): Promise<void> {
  await pressButton(page, 'New chat');
  await sendMessage(page, text);
}

/** The actions of a reply appear only once it has ended. */
export async function waitForReply(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
}

export async function openMemories(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Memories/);
}

/** In a browser, React Native's AppState follows the visibility of the document. */
export async function setAppVisibility(page: Page, state: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
