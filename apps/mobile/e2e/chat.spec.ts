import { randomUUID } from 'node:crypto';

import {
  countChatRequests,
  getComposer,
  getConversationRow,
  getExchangeList,
  postMessage,
  resumeReply,
  scriptReply,
  sendMessage,
  setAppVisibility,
  startChat,
  waitForReply,
} from './support/chat';
import { expect, openTab, test } from './support/fixtures';
import { swipeRow } from './support/gestures';
import { pressButton } from './support/inbox';
import { listServerNotes } from './support/notes';

const LONG_TEXT = Array.from({ length: 40 }, (_, index) => `Paragraph ${index + 1}.`).join('\n\n');

test('acceptance check 4: first chat', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Start your first conversation')).toBeVisible();

  await startChat(page, 'Draft a status update');

  await expect(getExchangeList(page)).toContainText('Here is a status update');
  await expect(page.getByRole('heading', { name: 'Draft a status update' })).toBeVisible();
  await waitForReply(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Analytics');
  await expect(page.getByLabel('Conversations: 1', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Messages: 2', { exact: true })).toBeVisible();
});

test('a reply appears once, from one model call, after the app was backgrounded', async ({
  page,
  openApp,
  control,
  domain,
}) => {
  await scriptReply(control, { matchText: domain, content: 'First', contentAfterResume: ' half.' });
  await openApp();
  await startChat(page, `Hello from ${domain}`);
  await expect(getExchangeList(page).getByText('First')).toBeVisible();

  await setAppVisibility(page, 'hidden');
  await resumeReply(control, domain);
  await setAppVisibility(page, 'visible');

  await waitForReply(page);
  await expect(getExchangeList(page).getByText('First half.')).toHaveCount(1);
  expect(await countChatRequests(control, `Hello from ${domain}`)).toBe(1);
});

test('a reply appears once, from one model call, after the app was closed', async ({
  page,
  openApp,
  control,
  domain,
}) => {
  await scriptReply(control, { matchText: domain, content: 'First', contentAfterResume: ' half.' });
  await openApp();
  await startChat(page, `Hello from ${domain}`);
  await expect(getExchangeList(page).getByText('First')).toBeVisible();

  await page.goto('about:blank');
  await resumeReply(control, domain);
  await page.goto('/');
  await getConversationRow(page, `Hello from ${domain}`).click();

  await waitForReply(page);
  await expect(getExchangeList(page).getByText('First half.')).toHaveCount(1);
  expect(await countChatRequests(control, `Hello from ${domain}`)).toBe(1);
});

test('Stop keeps the text so far', async ({ page, openApp, control, domain }) => {
  await scriptReply(control, { matchText: domain, content: 'First', contentAfterResume: ' half.' });
  await openApp();
  await startChat(page, `Hello from ${domain}`);
  await expect(getExchangeList(page).getByText('First')).toBeVisible();

  await pressButton(page, 'Stop');

  await expect(page.getByText('You stopped this reply.')).toBeVisible();
  await expect(getExchangeList(page).getByText('First', { exact: true })).toBeVisible();
});

test('Retry replaces a failed reply', async ({ page, openApp, control, domain }) => {
  await scriptReply(control, { matchText: domain, statusCode: 429 });
  await openApp();
  await startChat(page, `Hello from ${domain}`);
  await expect(page.getByRole('alert')).toContainText('Your assistant is busy');

  await pressButton(page, 'Retry');

  await expect(getExchangeList(page).getByText('Noted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
});

test('a message written offline survives a restart and is answered once online', async ({
  page,
  openApp,
  member,
  network,
}) => {
  await postMessage(member, 'Good morning');
  await openApp();
  await getConversationRow(page, 'Good morning').click();
  await network.setOffline(true);
  await sendMessage(page, 'Written on the train');
  await expect(page.getByText('Sends when you’re online')).toBeVisible();
  await page.goto('/');
  await getConversationRow(page, 'Good morning').click();
  await expect(getExchangeList(page).getByText('Noted.')).toHaveCount(1);

  await network.setOffline(false);

  await expect(getExchangeList(page).getByText('Noted.')).toHaveCount(2);
  await expect(getExchangeList(page).getByText('Written on the train')).toHaveCount(1);
});

test('unsent text is still in the composer after leaving', async ({ page, openApp, member }) => {
  await postMessage(member, 'Good morning');
  await openApp();
  await getConversationRow(page, 'Good morning').click();
  await getComposer(page).fill('Half a thought');

  await pressButton(page, 'Back');
  await getConversationRow(page, 'Good morning').click();

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a note saved from a reply survives the deletion of its conversation', async ({
  page,
  openApp,
  member,
}) => {
  await openApp();
  await startChat(page, 'Good morning');
  await pressButton(page, 'Save as note');
  await pressButton(page, 'Back');

  await swipeRow(getConversationRow(page, 'Good morning'), 'left');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Start your first conversation')).toBeVisible();
  await expect
    .poll(() => listServerNotes(member))
    .toMatchObject([{ title: 'Good morning', conversationId: null }]);
});

test('the list follows a reply while the reader is at the end', async ({
  page,
  openApp,
  control,
  domain,
}) => {
  await scriptReply(control, { matchText: domain, content: LONG_TEXT });
  await openApp();

  await startChat(page, `Hello from ${domain}`);

  await expect(page.getByRole('button', { name: 'Copy' })).toBeInViewport();
});

test('the list stays in position when the reader has scrolled back', async ({
  page,
  openApp,
  control,
  domain,
}) => {
  await scriptReply(control, {
    matchText: domain,
    content: LONG_TEXT,
    contentAfterResume: '\n\nThe end.',
  });
  await openApp();
  await startChat(page, `Hello from ${domain}`);
  await expect(getExchangeList(page).getByText('Paragraph 40.')).toBeInViewport();
  await getExchangeList(page).hover();
  await page.mouse.wheel(0, -5000);
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();

  await resumeReply(control, domain);

  await waitForReply(page);
  await expect(getExchangeList(page).getByText('Paragraph 1.')).toBeInViewport();
});

test('a reply that is taller than the screen opens at its end', async ({
  page,
  openApp,
  member,
  control,
  domain,
}) => {
  await scriptReply(control, { matchText: domain, content: LONG_TEXT });
  await postMessage(member, `Hello from ${domain}`);
  await openApp();

  await getConversationRow(page, `Hello from ${domain}`).click();

  await expect(page.getByRole('button', { name: 'Copy' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
});

test('a long conversation opens at its end and loads earlier pages', async ({
  page,
  openApp,
  member,
}) => {
  const conversationId = randomUUID();
  for (let number = 1; number <= 40; number += 1) {
    await postMessage(member, `Message ${number}`, conversationId);
  }
  await openApp();
  await getConversationRow(page, 'Message 1').click();
  await expect(getExchangeList(page).getByText('Message 40')).toBeInViewport();

  await getExchangeList(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    const firstMessage = getExchangeList(page).getByText('Message 1', { exact: true });
    await expect(firstMessage).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
