import { buildMessage, buildReply } from '@test/assistantRecords';
import { buildConversation, buildEmail, buildMailConnection } from '@test/records';
import { renderChatList } from '@test/renderAssistantScreen';
import { startTestApp } from '@test/testApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ServerChanges } from '@/types/feed';

const CONVERSATIONS: ServerChanges = {
  conversations: [
    buildConversation({ title: 'Rollout', updatedAt: '2026-01-12T09:00:00Z' }),
    buildConversation({ id: 'conversation-2', title: 'Hiring', updatedAt: '2026-01-13T09:00:00Z' }),
  ],
  messages: [
    buildMessage({ content: 'Is it true that on the survey Tomás is 100% sure?' }),
    buildReply({ content: '**Yes**, he is [^1].' }),
  ],
};

async function openList(records: ServerChanges) {
  const app = await startTestApp(records);
  renderChatList(app);
  return app;
}

function waitForTitles(expectedTitles: string[]) {
  return waitFor(() =>
    expect(screen.queryAllByText(/^(Rollout|Hiring)$/).map((text) => text.props.children)).toEqual(
      expectedTitles,
    ),
  );
}

async function search(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search conversations'), text);
}

async function swipeToDelete() {
  const row = await screen.findByRole('button', { name: /^Rollout, / });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });
}

it('invites a first conversation when there is none', async () => {
  await openList({});

  expect(await screen.findByText('Start your first conversation')).toBeOnTheScreen();
});

it('lists the newest conversation first', async () => {
  await openList(CONVERSATIONS);

  await waitForTitles(['Hiring', 'Rollout']);
});

it('previews the last message without its markup', async () => {
  await openList(CONVERSATIONS);

  expect(await screen.findByText('Yes, he is.')).toBeOnTheScreen();
});

it.each([
  ['a title', 'HIR', ['Hiring']],
  ['message text without its accents', ' tomas ', ['Rollout']],
  ['words of both the title and a message', 'survey rollout', ['Rollout']],
  ['a percent sign as text', '%', ['Rollout']],
  ['an underscore as text', '_', []],
])('searches for %s', async (_description, searchText, expectedTitles) => {
  await openList(CONVERSATIONS);

  await search(searchText);

  await waitForTitles(expectedTitles);
});

it('previews the matching words in a search', async () => {
  await openList(CONVERSATIONS);

  await search('tomas');

  expect(await screen.findByText('…on the survey Tomás is 100% sure?')).toBeOnTheScreen();
});

it('asks before deleting', async () => {
  await openList(CONVERSATIONS);

  await swipeToDelete();

  expect(screen.getByText('Delete conversation?')).toBeOnTheScreen();
  await waitForTitles(['Hiring', 'Rollout']);
});

it('restores a deleted conversation on Undo, without a request', async () => {
  const app = await openList(CONVERSATIONS);
  await swipeToDelete();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await waitForTitles(['Hiring']);

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitForTitles(['Hiring', 'Rollout']);
  expect(app.server.findRequests(/^DELETE/)).toEqual([]);
});

it('summarizes the day from the cached mail that is not snoozed', async () => {
  const dueAt = '2020-01-10T12:00:00Z';
  const snoozedUntil = '2099-01-01T08:00:00Z';

  await openList({
    mailConnections: [buildMailConnection()],
    emails: [
      buildEmail({ dueAt }),
      buildEmail({ id: 'email-2', threadId: 'thread-2' }),
      buildEmail({ id: 'email-3', threadId: 'thread-3', dueAt, snoozedUntil }),
    ],
  });

  expect(await screen.findByText('2 to answer, 1 overdue')).toBeOnTheScreen();
});

it('omits the day without a mailbox', async () => {
  await openList({});

  await screen.findByText('Start your first conversation');
  expect(screen.queryByText('Your day')).not.toBeOnTheScreen();
});
