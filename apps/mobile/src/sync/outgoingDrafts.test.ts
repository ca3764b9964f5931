import { waitFor } from '@testing-library/react-native';

import { emitAppState } from '@test/appState';
import { buildDraft, buildDraftContent } from '@test/composeRecords';
import { buildErrorResponse, NO_RESPONSE } from '@test/fakeServer';
import { buildEmail } from '@test/records';
import { startTestApp, type TestApp } from '@test/testApp';

import { listEditableDrafts } from '@/database/localDrafts';
import { listOutboxWrites, updateOutboxWrite } from '@/database/outbox';
import { toastActionPressed } from '@/store/toastSlice';
import type { DraftAttachment } from '@/types/compose';
import type { ServerChanges } from '@/types/feed';

import { cancelSend, discardDraft, listOutgoingDrafts, queueSend } from './outgoingDrafts';

const SEND_ROUTE = 'POST /mail/send';
const UPLOAD_ROUTE = /^PUT \/uploads\//;
const LONG_UNDO_WINDOW_MS = 3_600_000;
const REPLY = { mode: 'reply', originalEmailId: 'email-1', threadId: 'thread-1' } as const;
const FILE = { uri: 'persisted/plan', name: 'plan.pdf', contentType: 'application/pdf', size: 4 };
const ATTACHMENT: DraftAttachment = { ...FILE, id: 'upload-1', source: 'device', file: FILE };

async function startApp(records?: ServerChanges): Promise<TestApp> {
  const app = await startTestApp(records);
  app.server.respondTo(SEND_ROUTE, ({ body }) => ({ data: buildDraft({ ...body, version: 5 }) }));
  app.server.respondTo(UPLOAD_ROUTE, { data: {} });
  return app;
}

function send(
  app: TestApp,
  content = buildDraftContent(),
  { undoWindowMs = 0, isOnline = true } = {},
) {
  const { database } = app.getSession();
  return database.write((transaction) =>
    queueSend(transaction, { content, isOnline, undoWindowMs }),
  );
}

function undoSend(app: TestApp): Promise<boolean> {
  return app.getSession().database.write((transaction) => cancelSend(transaction, 'draft-1'));
}

function discard(app: TestApp): Promise<boolean> {
  return app.getSession().database.write((transaction) => discardDraft(transaction, 'draft-1'));
}

async function endBackoffs(app: TestApp): Promise<void> {
  await app.getSession().database.write(async (transaction) => {
    for (const { id } of await listOutboxWrites(transaction)) {
      await updateOutboxWrite(transaction, id, { retryAt: 0 });
    }
  });
}

function listSentBodies(app: TestApp) {
  return app.server.findRequests(SEND_ROUTE).map(({ body }) => body);
}

function getToast(app: TestApp) {
  return app.store.getState().toast.current;
}

describe('undo', () => {
  test('returns a send that was never attempted to Drafts', async () => {
    const app = await startApp();
    await send(app, buildDraftContent(), { undoWindowMs: LONG_UNDO_WINDOW_MS });

    await undoSend(app);

    expect(await listEditableDrafts(app.getSession().database.reader)).toMatchObject([
      { id: 'draft-1' },
    ]);
  });

  test('is refused once a request was made, even if no response arrived', async () => {
    const app = await startApp();
    app.server.respondTo(SEND_ROUTE, NO_RESPONSE);
    await send(app);
    await app.synchronize();

    expect(await undoSend(app)).toBe(false);
  });

  test('ends when the user leaves the app', async () => {
    const app = await startApp();
    await send(app, buildDraftContent(), { undoWindowMs: LONG_UNDO_WINDOW_MS });

    emitAppState('background');

    await waitFor(() => expect(listSentBodies(app)).toHaveLength(1));
  });
});

describe('discard', () => {
  test('is refused once a request was made, even if no response arrived', async () => {
    const app = await startApp();
    app.server.respondTo(SEND_ROUTE, NO_RESPONSE);
    await send(app);
    await app.synchronize();

    expect(await discard(app)).toBe(false);
  });

  test('removes a failed draft from the Outbox while offline', async () => {
    const app = await startApp({ drafts: [buildDraft({ status: 'failed' })] });
    app.platform.setOnline(false);

    await discard(app);

    expect(await listOutgoingDrafts(app.getSession().database.reader)).toEqual([]);
  });
});

describe('attempts', () => {
  test('a retry after a lost response and a restart repeats the same attempt', async () => {
    const app = await startApp();
    app.server.respondTo(SEND_ROUTE, NO_RESPONSE);
    await send(app);
    await app.synchronize();
    app.server.respondTo(SEND_ROUTE, { data: buildDraft({ status: 'sent' }) });

    const restartedApp = await app.restart();
    await endBackoffs(restartedApp);
    await restartedApp.synchronize();

    expect(listSentBodies(app)).toMatchObject([{ attempt: 1 }, { attempt: 1 }]);
  });

  test('Send on a failed draft starts the next attempt with the edits', async () => {
    const app = await startApp({ drafts: [buildDraft({ status: 'failed' })] });

    await send(app, buildDraftContent({ subject: 'Edited' }));
    await app.synchronize();

    expect(listSentBodies(app)).toMatchObject([{ attempt: 2, subject: 'Edited' }]);
  });

  test('Send on a draft that was sent queues nothing', async () => {
    const app = await startApp({ drafts: [buildDraft({ status: 'sent' })] });

    expect(await send(app)).toBe(false);
  });

  test('a request that the server rejects is listed as failed with its code', async () => {
    const app = await startApp();
    app.server.respondTo(SEND_ROUTE, buildErrorResponse(422, 'validation_failed'));

    await send(app);
    await app.synchronize();

    expect(await listOutgoingDrafts(app.getSession().database.reader)).toMatchObject([
      { status: 'failed', failureCode: 'validation_failed' },
    ]);
  });
});

describe('hold for review', () => {
  test.each([
    [false, 'email-1'],
    [true, null],
  ])('with isOnline=%s, a reply has lastSeenEmailId=%s', async (isOnline, lastSeenEmailId) => {
    const app = await startApp({ emails: [buildEmail()] });

    await send(app, buildDraftContent(REPLY), { isOnline });
    await app.synchronize();

    expect(listSentBodies(app)).toMatchObject([{ lastSeenEmailId }]);
  });
});

describe('attachments', () => {
  test('an uploaded file is not uploaded again when the send is retried', async () => {
    const app = await startApp();
    app.server.respondTo(SEND_ROUTE, buildErrorResponse(503, 'database_unavailable'));
    await send(app, buildDraftContent({ attachments: [ATTACHMENT] }));
    await app.synchronize();

    await endBackoffs(app);
    await app.synchronize();

    expect(app.server.findRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('the device’s copy of a file is removed once its message is sent', async () => {
    const app = await startApp();
    await send(app, buildDraftContent({ attachments: [ATTACHMENT] }));
    await app.synchronize();

    await app.receive({ drafts: [buildDraft({ status: 'sent', version: 6 })] });

    await waitFor(() => expect(app.platform.files.remove).toHaveBeenCalledWith(FILE));
  });
});

describe('outcome', () => {
  test('Mark done after a reply leaves mail that arrived since', async () => {
    const app = await startApp({ emails: [buildEmail()] });
    app.server.respondTo('PATCH /mail', { data: { items: [] } });
    await send(app, buildDraftContent(REPLY));
    await app.synchronize();
    await app.receive({
      emails: [buildEmail({ id: 'email-2' })],
      drafts: [buildDraft({ status: 'sent', version: 6 })],
    });
    await waitFor(() => expect(getToast(app)?.actionLabel).toBe('Mark done'));

    app.store.dispatch(toastActionPressed(getToast(app)?.id ?? ''));
    await waitFor(() => expect(getToast(app)?.actionLabel).toBe('Undo'));
    emitAppState('background');

    await waitFor(() =>
      expect(app.server.findRequests('PATCH /mail')).toMatchObject([
        { body: { ids: ['email-1'], handled: true } },
      ]),
    );
  });

  test('Mark done is not offered for a thread that is already done', async () => {
    const app = await startApp({ emails: [buildEmail()] });
    await send(app, buildDraftContent(REPLY));
    await app.synchronize();

    await app.receive({
      emails: [buildEmail({ handled: true, version: 2 })],
      drafts: [buildDraft({ status: 'sent', version: 6 })],
    });

    await waitFor(() => expect(getToast(app)?.message).toBe('Reply sent'));
    expect(getToast(app)?.actionLabel).toBeUndefined();
  });

  test('a failure is announced', async () => {
    const app = await startApp();
    await send(app);
    await app.synchronize();

    await app.receive({ drafts: [buildDraft({ status: 'failed', version: 6 })] });

    await waitFor(() => expect(getToast(app)?.message).toBe('Not sent. It’s in your Outbox.'));
  });
});
