import { buildEmail } from '@test/records';
import { openReply } from '@test/renderAssistantScreen';
import type { TestApp } from '@test/testApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { getEmail } from '@/database/emails';
import { listOutboxWrites } from '@/database/outbox';
import type { Proposal } from '@/types/chat';

const CARD = { id: 'proposal-1', title: 'Budget', preview: 'Budget sign-off', acceptedAt: null };
const MARK_DONE: Proposal = { ...CARD, type: 'mark_done', emailIds: ['email-1'] };
const SAVE_NOTE: Proposal = { ...CARD, type: 'note', noteTitle: 'Plan', bodyHtml: '<p>One</p>' };

function buildSnooze(snoozedUntil: string): Proposal {
  return { ...CARD, type: 'snooze', emailIds: ['email-1'], snoozedUntil };
}

function openProposal(proposal: Proposal) {
  return openReply({ proposals: [proposal] }, { emails: [buildEmail()] });
}

function getActionButton() {
  return screen.getByRole('button', { name: /: Budget$/ });
}

function getCachedEmail(app: TestApp) {
  return getEmail(app.getSession().database.reader, 'email-1');
}

async function listQueuedTypes(app: TestApp): Promise<string[]> {
  const writes = await listOutboxWrites(app.getSession().database.reader);
  return writes.map((write) => write.operationType);
}

it('changes nothing without a tap', async () => {
  const { app } = await openProposal(MARK_DONE);

  expect(await listQueuedTypes(app)).toEqual([]);
});

it('marks the mail done on a tap', async () => {
  const { app } = await openProposal(MARK_DONE);

  fireEvent.press(getActionButton());

  await screen.findByText('Done');
  expect(await getCachedEmail(app)).toMatchObject({ handled: true });
});

it('snoozes the mail on a tap', async () => {
  const snoozedUntil = '2099-01-12T08:00:00Z';
  const { app } = await openProposal(buildSnooze(snoozedUntil));

  fireEvent.press(getActionButton());

  await screen.findByRole('button', { name: 'Undo' });
  expect(await getCachedEmail(app)).toMatchObject({ snoozedUntil });
});

it('does not offer a snooze whose time has passed', async () => {
  await openProposal(buildSnooze('2020-01-12T08:00:00Z'));

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it.each([
  [MARK_DONE, 'Done', ['acceptProposal']],
  [SAVE_NOTE, 'Saved', ['saveNote', 'acceptProposal']],
])('does nothing more on a second tap (%#)', async (proposal, completedLabel, expectedTypes) => {
  const { app } = await openProposal(proposal);
  const button = getActionButton();

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(completedLabel);
  expect(await listQueuedTypes(app)).toEqual(expectedTypes);
});

it('reverts both the mail and the card on Undo', async () => {
  const { app } = await openProposal(MARK_DONE);
  fireEvent.press(getActionButton());
  await screen.findByText('Done');

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Confirm')).toBeOnTheScreen();
  expect(await getCachedEmail(app)).toMatchObject({ handled: false });
});

it('opens a proposed reply as the draft with the id of the proposal', async () => {
  const { navigationRef } = await openProposal({
    ...CARD,
    type: 'reply',
    emailId: 'email-1',
    threadId: 'thread-1',
    bodyHtml: '<p>Approved.</p>',
  });

  fireEvent.press(getActionButton());

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Compose',
    params: {
      draftId: 'proposal-1',
      emailId: 'email-1',
      prefill: { bodyHtml: '<p>Approved.</p>' },
    },
  });
});
