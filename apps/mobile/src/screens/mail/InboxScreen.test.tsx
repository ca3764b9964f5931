import { buildDraft } from '@test/composeRecords';
import { buildSoleEmail } from '@test/mailRecords';
import { buildEmail, buildMailConnection } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp } from '@test/testApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import * as rowContent from '@/components/mail/ThreadRowContent';
import type { EmailItem } from '@/types/feed';

import { InboxScreen } from './InboxScreen';

async function renderInbox(emails: EmailItem[], connection = buildMailConnection()) {
  const app = await startTestApp({ emails, mailConnections: [connection] });
  renderWithProviders(<InboxScreen />, app);
  return app;
}

async function triggerRowAction(name: RegExp, actionName: string) {
  const row = await screen.findByRole('button', { name });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('InboxScreen', () => {
  it('syncs the mailbox on pull to refresh', async () => {
    const app = await renderInbox([buildEmail()]);
    await screen.findByText('Budget sign-off');
    app.server.respondTo('POST /mail/sync', () => {
      app.server.publish({ emails: [buildSoleEmail('Fresh mail')] });
      return { status: 204 };
    });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Fresh mail')).toBeOnTheScreen();
  });

  it('shows the sorting line instead of Inbox zero while mail is pending', async () => {
    await renderInbox([buildEmail({ triage: 'pending' })]);

    await screen.findByText('Sorting 1 new message');

    expect(screen.queryByText('Inbox zero')).not.toBeOnTheScreen();
  });

  it('offers to connect when no mailbox is connected', async () => {
    await renderInbox([], buildMailConnection({ status: 'none' }));

    expect(await screen.findByText('Connect your mail')).toBeOnTheScreen();
  });

  it('links to a failed send when no mailbox is connected', async () => {
    const app = await renderInbox([], buildMailConnection({ status: 'none' }));
    await screen.findByText('Connect your mail');

    await act(() => app.receive({ drafts: [buildDraft({ status: 'failed' })] }));

    expect(await screen.findByRole('button', { name: 'Open Outbox' })).toBeOnTheScreen();
  });

  it('does not claim Inbox zero while the connection is expired', async () => {
    await renderInbox([], buildMailConnection({ status: 'expired' }));

    expect(await screen.findByText('Mail is paused')).toBeOnTheScreen();
  });

  it('offers Done as an accessibility action', async () => {
    await renderInbox([buildEmail()]);

    await triggerRowAction(/Budget sign-off/, 'Done');

    expect(await screen.findByText('Inbox zero')).toBeOnTheScreen();
  });

  it('shows mail that arrives in a thread whose Done is still queued', async () => {
    const app = await renderInbox([buildEmail()]);
    await triggerRowAction(/Budget sign-off/, 'Done');
    await screen.findByText('Inbox zero');

    await act(() => app.receive({ emails: [buildEmail({ id: 'email-2', version: 2 })] }));

    expect(await screen.findByText('Budget sign-off')).toBeOnTheScreen();
  });

  it('renders no other row when a thread is marked done', async () => {
    await renderInbox(['first', 'second', 'third'].map((id) => buildSoleEmail(id)));
    await screen.findByText('third');
    const renderRow = jest.spyOn(rowContent, 'ThreadRowContent');

    await triggerRowAction(/first/, 'Done');
    await waitFor(() => expect(screen.queryByText('first')).not.toBeOnTheScreen());

    expect(renderRow).not.toHaveBeenCalled();
    renderRow.mockRestore();
  });

  it('leaves a thread with unsorted mail out of Mark all FYI done', async () => {
    await renderInbox([
      buildSoleEmail('sorted', { triage: 'fyi' }),
      buildEmail({ triage: 'fyi' }),
      buildEmail({ id: 'email-2', triage: 'pending' }),
    ]);
    fireEvent.press(await screen.findByRole('tab', { name: 'FYI' }));
    await screen.findByText('sorted');

    fireEvent.press(await screen.findByRole('button', { name: 'Mark all FYI done' }));
    await waitFor(() => expect(screen.queryByText('sorted')).not.toBeOnTheScreen());

    expect(screen.getByText('Budget sign-off')).toBeOnTheScreen();
  });
});
