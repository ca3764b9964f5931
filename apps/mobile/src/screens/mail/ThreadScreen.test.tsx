import { buildErrorResponse } from '@test/fakeServer';
import { buildEmail } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp } from '@test/testApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Stack } from '@/navigation/navigators';
import type { ServerChanges } from '@/types/feed';

import { ThreadScreen } from './ThreadScreen';

const ATTACHMENT = { id: 'file-1', name: 'Plan.pdf', contentType: 'application/pdf', size: 4 };
const ATTACHMENT_ROUTE = 'GET /mail/email-1/attachments/file-1';
const READ_EMAIL = buildEmail({ isRead: true, attachments: [ATTACHMENT] });

const EmptyScreen = () => null;

async function renderThread(records: ServerChanges = { emails: [READ_EMAIL] }) {
  const app = await startTestApp(records);
  app.server.respondTo('PATCH /mail', { data: { items: [] } });
  app.server.respondTo(ATTACHMENT_ROUTE, { data: new ArrayBuffer(ATTACHMENT.size) });
  const { navigationRef } = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen
        name="Thread"
        component={ThreadScreen}
        initialParams={{ threadId: 'thread-1' }}
      />
      <Stack.Screen name="Compose" component={EmptyScreen} />
    </Stack.Navigator>,
    app,
  );
  await screen.findByText('The formatting didn’t load.');
  return { ...app, navigationRef };
}

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

describe('ThreadScreen', () => {
  it('marks the messages that it shows as read', async () => {
    const { server } = await renderThread({ emails: [buildEmail()] });

    await waitFor(() =>
      expect(server.findRequests('PATCH /mail')).toMatchObject([
        { body: { ids: ['email-1'], isRead: true } },
      ]),
    );
  });

  it('shows the plain text when the body cannot be loaded', async () => {
    await renderThread();

    expect(screen.getByText(READ_EMAIL.uniqueBodyText)).toBeOnTheScreen();
  });

  it('replaces the triage reason after a manual move', async () => {
    await renderThread();

    await pressButton('Move to FYI');

    expect(await screen.findByText('You moved this to FYI.')).toBeOnTheScreen();
  });

  it('hides a summary once the thread has a new message', async () => {
    const summary = {
      id: 'thread-1',
      version: 1,
      summary: 'In short',
      lastEmailId: 'email-1',
      messageCount: 1,
    };
    const app = await renderThread({ emails: [READ_EMAIL], threadSummaries: [summary] });
    await screen.findByText('In short');

    await act(() => app.receive({ emails: [{ ...READ_EMAIL, id: 'email-2' }] }));

    expect(await screen.findByText('Summarize thread')).toBeOnTheScreen();
  });

  it('shares an attachment through the platform', async () => {
    const { platform } = await renderThread();

    await pressButton('Share Plan.pdf');

    await waitFor(() =>
      expect(platform.files.share).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Plan.pdf' }),
      ),
    );
  });

  it('opens a downloaded attachment again without the server', async () => {
    const { platform, server } = await renderThread();
    await pressButton(/^Open Plan/);
    await waitFor(() => expect(platform.files.open).toHaveBeenCalled());
    server.respondTo(ATTACHMENT_ROUTE, buildErrorResponse(503, 'microsoft_unavailable'));
    await screen.findByRole('button', { name: 'Share Plan.pdf' });

    await pressButton(/^Open Plan/);

    await waitFor(() => expect(platform.files.open).toHaveBeenCalledTimes(2));
  });

  it.each([
    ['everyone when the user is a visible recipient', 'alex@contoso.example', 'replyAll'],
    ['the sender only when the user is in Bcc', 'priya@contoso.example', 'reply'],
  ])('addresses an AI reply to %s', async (_description, address, expectedMode) => {
    const to = [address, 'jonas@contoso.example'].map((value) => ({ name: '', address: value }));
    const { navigationRef } = await renderThread({ emails: [{ ...READ_EMAIL, to }] });

    await pressButton('Reply with AI');

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ mode: expectedMode });
  });
});
