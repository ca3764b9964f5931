import { buildMemory } from '@test/assistantRecords';
import { openReply } from '@test/renderAssistantScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import type { Citation } from '@/types/chat';

const MAIL_CITATION: Citation = {
  number: 1,
  type: 'email',
  id: 'email-1',
  threadId: 'thread-1',
  title: 'Budget',
  senderName: 'Maya Okafor',
  at: '2026-01-12T09:00:00Z',
};
const NOTE_CITATION: Citation = {
  number: 2,
  type: 'note',
  id: 'note-1',
  threadId: null,
  senderName: null,
  title: 'Plan',
  at: '2026-01-12T09:00:00Z',
};
const CITED_REPLY = {
  content: '**Approve** it [^1] [^2].',
  citations: [MAIL_CITATION, NOTE_CITATION],
};

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('shows the text of an image in place of the image', async () => {
  await openReply({ content: '![Chart](https://tracker.example/pixel.png)' });

  expect(screen.getByText('Chart')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('shows HTML as text', async () => {
  await openReply({ content: '<script>run()</script>' });

  expect(screen.getByText('<script>run()</script>')).toBeOnTheScreen();
});

it.each(['javascript:run()', 'file:///etc/hosts', 'clearday://inbox'])(
  'does not link to %s',
  async (url) => {
    await openReply({ content: `[Open](${url})` });

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

it.each([
  ['[bank.example](https://other.example/?q=1)', 'bank.example (other.example)'],
  ['<https://bank.example@other.example>', 'https://bank.example@other.example (other.example)'],
  ['https://bank.example/help', 'https://bank.example/help'],
])('shows the real host of %s', async (content, expectedLabel) => {
  await openReply({ content });

  expect(screen.getByRole('link')).toHaveTextContent(expectedLabel);
});

it('opens a web link', async () => {
  const { app } = await openReply({ content: '[Plan](https://intranet.example/plan)' });

  fireEvent.press(screen.getByRole('link'));

  expect(app.platform.openUrl).toHaveBeenCalledWith('https://intranet.example/plan');
});

it('names what was searched', async () => {
  await openReply({ ...CITED_REPLY, activities: ['list_events'] });

  expect(screen.getByText('Searched your mail, notes and calendar')).toBeOnTheScreen();
});

it.each([
  [/^Citation 1/, { name: 'Thread', params: { threadId: 'thread-1' } }],
  [/^Source 2: Plan/, { name: 'NoteEditor', params: { noteId: 'note-1' } }],
])('opens the source of %s', async (name, expectedRoute) => {
  const { navigationRef } = await openReply(CITED_REPLY);

  pressButton(name);

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('copies the reply as plain text', async () => {
  const { app } = await openReply(CITED_REPLY);

  pressButton('Copy');

  expect(app.platform.clipboard.copyText).toHaveBeenCalledWith('Approve it.');
});

it('saves the reply as a note of its conversation', async () => {
  const { app } = await openReply(CITED_REPLY);

  pressButton('Save as note');

  await waitFor(() =>
    expect(app.server.findRequests(/^PUT \/notes/)[0]?.body).toMatchObject({
      title: 'What needs me?',
      bodyHtml: '<p><strong>Approve</strong> it.</p>',
      conversationId: 'conversation-1',
    }),
  );
});

it('opens Compose with the reply', async () => {
  const { navigationRef } = await openReply(CITED_REPLY);

  pressButton('Use as email draft');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Compose',
    params: { prefill: { bodyHtml: '<p><strong>Approve</strong> it.</p>' } },
  });
});

it('lists only the memories that the reply used', async () => {
  const memories = [buildMemory(), buildMemory({ id: 'memory-2', fact: 'Prefers tea' })];
  await openReply({ memoryIdsUsed: ['memory-2'] }, { memories });

  pressButton('1 memory used');

  expect(await screen.findByText('Prefers tea')).toBeOnTheScreen();
  expect(screen.queryByText('Manages the Lisbon rollout')).not.toBeOnTheScreen();
});

it('says when a used memory no longer exists', async () => {
  await openReply({ memoryIdsUsed: ['memory-1'] });

  pressButton('1 memory used');

  expect(await screen.findByText(/1 memory has since been deleted/)).toBeOnTheScreen();
});
