import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import {
  addMemory,
  getComposer,
  getConversationRow,
  getExchangeList,
  postMessage,
  scriptReply,
  sendMessage,
  startChat,
  waitForReply,
} from '../support/chat';
import { dragRow } from '../support/gestures';
import { BUDGET_REQUEST, getMorningTimeZone, pressButton, seedMailbox } from '../support/inbox';
import { seedWorkday } from '../support/inboxSamples';
import type { Member } from '../support/member';
import { stallRequests } from '../support/requests';
import { expect, scene } from '../support/screenshots';

const ROLLOUT_TITLE = 'Lisbon status update';
const LONG_TITLE =
  'Comparison of the three cabling quotes for the Lisbon office, floors two and three';

const FORMATTED_REPLY = `## Cabling quotes

| Vendor | Price | Start | Warranty |
| --- | --: | --- | --- |
| Fibralis | €41,200 | 3 May | 5 years |
| Redeline | €38,900 | 17 May | 2 years |

1. Ask *Redeline* for a longer warranty.
   - Quote \`RL-2291\`
2. Read [the tender rules](https://intranet.northwind.example/tenders).

> Prices hold until Friday.

\`\`\`
total = price + 0.23 * price
\`\`\``;

scene.use({ timezoneId: getMorningTimeZone() });

async function createConversation(member: Member, title: string, content: string): Promise<string> {
  const conversationId = await postMessage(member, content);
  await member.api.patch(`/chats/${conversationId}`, { data: { title } });
  return conversationId;
}

async function seedConversations(member: Member): Promise<void> {
  await seedWorkday(member);
  await addMemory(member, 'Lisbon rollout goes live on 17 May');
  await member.api.put(`/notes/${randomUUID()}`, {
    data: { title: 'Rollout plan', bodyHtml: '<p>No site access on the 19th.</p>' },
  });
  await createConversation(member, LONG_TITLE, 'What did Jonas say about cabling?');
  await createConversation(member, 'Follow-ups', 'Who owes me a reply?');
  await createConversation(member, 'Q1 hiring plan', 'What does Priya need for hiring?');
  await createConversation(member, ROLLOUT_TITLE, 'What needs me on the rollout this morning?');
}

scene('chat list', async ({ page, openApp, member, network, capture }) => {
  await seedConversations(member);
  await openApp();
  const row = getConversationRow(page, ROLLOUT_TITLE);
  await expect(page.getByRole('heading', { name: 'Your day' })).toBeVisible();
  await capture('chat-list');

  await dragRow(row, 'left');
  await capture('chat-list-swipe');
  await page.mouse.up();
  await capture('chat-delete-dialog');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row).toBeHidden();
  await capture('chat-list-undo');
  await expect(page.getByText('Conversation deleted')).toBeHidden();

  await page.getByRole('searchbox').fill('badges');
  await expect(getConversationRow(page, 'Q1 hiring plan')).toBeHidden();
  await capture('chat-list-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No matching conversations')).toBeVisible();
  await capture('chat-list-no-results');

  await pressButton(page, 'Clear search');
  await network.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('chat-list-offline');
});

scene('chat list before the first sync', async ({ page, openApp, capture }) => {
  const failRequests = await stallRequests(page, '/changes');
  await openApp();
  await expect(page.getByRole('heading', { name: 'Chat' })).toBeVisible();
  await capture('chat-list-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('chat-list-error');
});

scene('chat with sources', async ({ page, openApp, member, capture }) => {
  await seedConversations(member);
  await openApp();
  await getConversationRow(page, ROLLOUT_TITLE).click();
  await waitForReply(page);
  await capture('conversation');

  await pressButton(page, /memories used$/);
  await expect(page.getByText('Manages the Lisbon rollout')).toBeVisible();
  await capture('memories-used-sheet');
  await pressButton(page, 'Edit: Manages the Lisbon rollout');
  await capture('memories-used-sheet-editing');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'More actions');
  await capture('conversation-menu');
  await pressButton(page, 'Rename');
  await capture('conversation-rename-dialog');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Linked notes');
  await expect(page.getByText('None yet.')).toBeVisible();
  await capture('conversation-linked-notes-empty');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'Save as note');
  await pressButton(page, 'Linked notes');
  await expect(page.getByText('1 note from this conversation.')).toBeVisible();
  await expect(page.getByText('Saved as a note')).toBeHidden();
  await capture('conversation-linked-notes');
});

scene('chat from empty to answered', async ({ page, openApp, control, domain, capture }) => {
  await openApp();
  await expect(page.getByText('Start your first conversation')).toBeVisible();
  await capture('chat-list-empty');

  await pressButton(page, 'New chat');
  await capture('conversation-new');
  await getComposer(page).fill('A pasted report that goes on and on. '.repeat(220));
  await capture('conversation-too-long');

  await scriptReply(control, { matchText: domain, content: '', contentAfterResume: '.' });
  await sendMessage(page, `Write a welcome note for ${domain}`);
  await expect(page.getByText('Thinking…')).toBeVisible();
  await capture('conversation-typing');
  await pressButton(page, 'Stop');

  const content = 'Welcome to the team. In your **first week**, you will';
  await scriptReply(control, { matchText: domain, content, contentAfterResume: '.' });
  await pressButton(page, 'Retry');
  await expect(getExchangeList(page)).toContainText('you will');
  await capture('conversation-streaming');
  await pressButton(page, 'Stop');
  await waitForReply(page);
  await capture('conversation-stopped');
});

scene('chat failures', async ({ page, openApp, member, control, domain, network, capture }) => {
  await scriptReply(control, { matchText: domain, statusCode: 503 });
  const conversationId = await createConversation(member, 'Welcome note', `Welcome to ${domain}`);
  await openApp();
  await getConversationRow(page, 'Welcome note').click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('conversation-failed');

  await network.setOffline(true);
  await sendMessage(page, 'Make it shorter');
  await expect(page.getByText('Sends when you’re online')).toBeVisible();
  await capture('conversation-offline');

  await network.setOffline(false);
  await waitForReply(page);
  await member.api.delete(`/chats/${conversationId}`);
  await expect(page.getByText('This conversation was deleted')).toBeVisible();
  await capture('conversation-deleted');
});

scene('chat before its messages have synced', async ({ page, openApp, member, capture }) => {
  await createConversation(member, ROLLOUT_TITLE, 'Good morning');
  await page.route('**/changes*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), messages: [] } });
  });
  await openApp();
  await getConversationRow(page, ROLLOUT_TITLE).click();
  await expect(getComposer(page)).toBeVisible();
  await capture('conversation-loading');
  await page.unrouteAll({ behavior: 'wait' });
});

scene('chat with a rejected message', async ({ page, openApp, capture }) => {
  await page.route('**/chats/*/messages', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'validation_failed', message: 'Rejected by the test.' },
    }),
  );
  await openApp();
  await startChat(page, 'Summarize the vendor review');
  await expect(page.getByText('This message wasn’t sent.')).toBeVisible();
  await sendMessage(page, 'Keep it short');
  await expect(page.getByText('Waiting for an earlier message')).toBeVisible();
  await capture('conversation-rejected');
});

scene('chat with long content', async ({ page, openApp, member, control, domain, capture }) => {
  await scriptReply(control, { matchText: domain, content: FORMATTED_REPLY });
  await createConversation(member, LONG_TITLE, `Compare https://${domain}/${'quotes'.repeat(12)}`);
  await openApp();
  await getConversationRow(page, LONG_TITLE).click();
  await waitForReply(page);
  await capture('conversation-long-content');

  await sendMessage(page, 'Thanks');
  await expect(getExchangeList(page).getByText('Noted.')).toBeInViewport();
  await getExchangeList(page).hover();
  await page.mouse.wheel(0, -5000);
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await capture('conversation-scrolled-back');
});

scene('chat with proposals', async ({ page, openApp, member, control, domain, capture }) => {
  await seedMailbox(member, [BUDGET_REQUEST]);
  await scriptReply(control, {
    matchText: domain,
    content: 'Here is what I suggest for the budget.',
    toolCalls: [
      { name: 'propose_note', arguments: { title: 'Budget', body: 'Approve it by noon.' } },
      { name: 'propose_mark_done', arguments: { mail_ids: ['S1'] } },
      { name: 'propose_snooze', arguments: { mail_ids: ['S1'], until: addDays(new Date(), 1) } },
    ],
  });
  await openApp();
  await startChat(page, `Tidy up the budget for ${domain}`);
  await pressButton(page, /^Save: /);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await capture('conversation-proposals');
});
