import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '@test/appState';
import { buildDraft } from '@test/composeRecords';
import { buildErrorResponse } from '@test/fakeServer';
import { buildEmail, buildProfile } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp, type TestApp } from '@test/testApp';

import { listEditableDrafts } from '@/database/localDrafts';
import { renderComposeScreens } from '@/navigation/composeScreens';
import { Stack } from '@/navigation/navigators';
import { sendDraftOperation } from '@/sync/operations/compose';
import { listWrites } from '@/sync/outbox';
import type { ComposeParams } from '@/types/compose';

const AI_ROUTE = 'POST /drafts/ai';
const REPLY: ComposeParams = { mode: 'reply', emailId: 'email-1' };
const NEW_MESSAGE: ComposeParams = { prefill: { to: ['maya@contoso.example'], subject: 'Survey' } };

async function startApp(): Promise<TestApp> {
  const app = await startTestApp({ emails: [buildEmail()] });
  app.server.respondTo(AI_ROUTE, { data: { bodyHtml: '<p>Approved.</p>', subject: null } });
  return app;
}

async function openCompose(app: TestApp, params: ComposeParams) {
  const { navigationRef } = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      {renderComposeScreens()}
    </Stack.Navigator>,
    app,
  );
  await act(async () => navigationRef.navigate('Compose', params));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return navigationRef;
}

async function press(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function type(label: string, text: string): Promise<void> {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function listQueuedRequests(app: TestApp) {
  const writes = await listWrites(app.getSession().database.reader, sendDraftOperation);
  return writes.map(({ payload }) => payload.request);
}

async function listSavedContents(app: TestApp) {
  const drafts = await listEditableDrafts(app.getSession().database.reader);
  return drafts.map(({ content }) => content);
}

describe('Send', () => {
  test('includes an address that is still being typed', async () => {
    const app = await startApp();
    await openCompose(app, NEW_MESSAGE);
    await type('To', 'Jonas@Contoso.example');

    await press('Send');

    expect(await listQueuedRequests(app)).toMatchObject([
      { to: ['maya@contoso.example', 'jonas@contoso.example'] },
    ]);
  });

  test('names an invalid recipient instead of sending', async () => {
    const app = await startApp();
    await openCompose(app, NEW_MESSAGE);
    await type('To', 'jonas@contoso');

    await press('Send');

    expect(screen.getByRole('alert')).toHaveTextContent(/“jonas@contoso” isn’t a valid/);
    expect(await listQueuedRequests(app)).toEqual([]);
  });

  test('asks before sending without a subject', async () => {
    const app = await startApp();
    await openCompose(app, { prefill: { to: ['maya@contoso.example'] } });
    await press('Send');
    expect(await listQueuedRequests(app)).toEqual([]);

    await press('Send anyway');

    expect(await listQueuedRequests(app)).toMatchObject([{ subject: '' }]);
  });

  test('queues one message for a double tap', async () => {
    const app = await startApp();
    await openCompose(app, NEW_MESSAGE);
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(await listQueuedRequests(app)).toHaveLength(1);
  });

  test('appends the signature as text', async () => {
    const app = await startTestApp({ profiles: [buildProfile({ signature: 'Alex <R&D>' })] });
    await openCompose(app, NEW_MESSAGE);
    await type('Message', '<p>Hi</p>');

    await press('Send');

    expect(await listQueuedRequests(app)).toMatchObject([
      { bodyHtml: '<p>Hi</p><p>Alex &lt;R&amp;D&gt;</p>' },
    ]);
  });
});

describe('drafts', () => {
  test('text is saved when the user leaves the app', async () => {
    const app = await startApp();
    await openCompose(app, REPLY);
    await type('Message', '<p>Half a thought</p>');

    await act(async () => emitAppState('background'));

    expect(await listSavedContents(app)).toMatchObject([{ bodyHtml: '<p>Half a thought</p>' }]);
  });

  test('closing an untouched reply saves nothing', async () => {
    const app = await startApp();
    await openCompose(app, REPLY);

    await press('Close');

    expect(await listSavedContents(app)).toEqual([]);
  });

  test('a second Reply continues the first', async () => {
    const app = await startApp();
    const navigationRef = await openCompose(app, REPLY);
    await type('Message', '<p>Half a thought</p>');
    await press('Close');

    await act(async () => navigationRef.navigate('Compose', REPLY));

    expect(await screen.findByDisplayValue('<p>Half a thought</p>')).toBeOnTheScreen();
  });

  test('a draft that was already sent cannot be opened for sending again', async () => {
    const app = await startTestApp({ drafts: [buildDraft({ status: 'sent' })] });

    await openCompose(app, { ...NEW_MESSAGE, draftId: 'draft-1' });

    expect(screen.getByText('Already sent')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  test('an oversized file is refused with its size and the limit', async () => {
    const app = await startApp();
    const file = { uri: 'a', name: 'tour.mp4', contentType: 'video/mp4', size: 31 * 1024 * 1024 };
    jest.mocked(app.platform.files.pick).mockResolvedValue([file]);
    await openCompose(app, NEW_MESSAGE);

    await press('Attach files');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“tour.mp4” is 31 MB. A message can hold 25 MB of attachments.',
    );
  });

  test('a file that is removed from a forward is excluded', async () => {
    const attachment = { id: 'file-1', name: 'plan.pdf', contentType: 'application/pdf', size: 4 };
    const app = await startTestApp({ emails: [buildEmail({ attachments: [attachment] })] });
    await openCompose(app, { ...NEW_MESSAGE, mode: 'forward', emailId: 'email-1' });

    await press('Remove plan.pdf');
    await press('Send');

    expect(await listQueuedRequests(app)).toMatchObject([{ excludedAttachmentIds: ['file-1'] }]);
  });
});

describe('AI assist', () => {
  test('a tone revises the suggestion on screen', async () => {
    const app = await startApp();
    await openCompose(app, { ...REPLY, startWithAi: true });

    await press('Warmer');

    expect(app.server.findRequests(AI_ROUTE).at(-1)?.body).toMatchObject({
      tone: 'warmer',
      bodyHtml: '<p>Approved.</p>',
    });
  });

  test('Undo after Accept restores the user’s own text', async () => {
    const app = await startApp();
    await openCompose(app, REPLY);
    await type('Message', '<p>ok fine</p>');
    await type('AI assist', 'Make it polite');
    await press('Write with AI');
    await press('Accept');

    await press('Undo');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('<p>ok fine</p>');
  });

  test('Send offers to accept an open suggestion', async () => {
    const app = await startApp();
    await openCompose(app, { ...REPLY, startWithAi: true });
    await screen.findByText('Approved.');

    await press('Send');
    await press('Accept and send');

    expect(await listQueuedRequests(app)).toMatchObject([
      { bodyHtml: '<p>Approved.</p>', aiAssisted: true },
    ]);
  });

  test('a failed revision keeps the previous suggestion', async () => {
    const app = await startApp();
    await openCompose(app, { ...REPLY, startWithAi: true });
    await screen.findByText('Approved.');
    app.server.respondTo(AI_ROUTE, buildErrorResponse(503, 'ai_draft_failed'));

    await press('Shorter');

    await screen.findByText('The assistant couldn’t write a draft.');
    expect(screen.getByText('Approved.')).toBeOnTheScreen();
  });
});
