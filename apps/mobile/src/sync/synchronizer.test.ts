import { emitAppState } from '@test/appState';
import { buildErrorResponse, NO_RESPONSE } from '@test/fakeServer';
import { FakeSocket } from '@test/fakeSocket';
import { buildMailConnection, buildNote } from '@test/records';
import { launchTestApp, signInTestUser, startTestApp, type TestApp } from '@test/testApp';

import { getNote } from '@/database/notes';
import { selectIsOnline } from '@/store/connectivitySlice';
import { notesApi } from '@/store/notesApi';

const MAIL_SYNC_INTERVAL_MS = 15 * 60_000;

/** Also lets the work that the launch started finish, and forgets its requests. */
async function startIdleApp(...parameters: Parameters<typeof startTestApp>): Promise<TestApp> {
  const app = await startTestApp(...parameters);
  await jest.advanceTimersByTimeAsync(0);
  app.server.requests.length = 0;
  return app;
}

function readNote(app: TestApp) {
  return getNote(app.getSession().database.reader, 'note-1');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('socket', () => {
  it('sends the token in its first frame, not in the URL', async () => {
    await startIdleApp();
    const socket = FakeSocket.getLatest();

    socket.onopen?.();

    expect([socket.url, ...socket.sentFrames]).toEqual([
      'ws://api.test/ws',
      '{"token":"token-of-user-1"}',
    ]);
  });

  it.each(['ready', 'changes_available'] as const)('pulls on %s', async (type) => {
    const app = await startIdleApp();
    app.server.publish({ notes: [buildNote()] });

    FakeSocket.getLatest().emit({ type });
    await jest.advanceTimersByTimeAsync(0);

    expect(await readNote(app)).toEqual(buildNote());
  });

  it('reconnects after the connection is lost', async () => {
    await startIdleApp();

    FakeSocket.getLatest().close();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(FakeSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
  });

  it('leads to sign-out when the server closes it for a removed member', async () => {
    const app = await startIdleApp();
    app.server.respondTo(/./, buildErrorResponse(403, 'user_removed'));

    FakeSocket.getLatest().close();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.store.getState().authentication.signOutReason).toBe('removed');
  });

  it('stays closed in the background', async () => {
    await startIdleApp();

    emitAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(FakeSocket.instances.map((socket) => socket.isClosed)).toEqual([true]);
  });
});

describe('connectivity', () => {
  it.each([
    ['no response', NO_RESPONSE, false],
    ['a gateway error page', { status: 502, data: 'Bad Gateway' }, false],
    ['an error of the server itself', buildErrorResponse(503, 'database_unavailable'), true],
  ])('after %s', async (_cause, response, isOnline) => {
    const app = await startIdleApp();
    app.server.respondTo(/./, response);

    await Promise.allSettled([app.getSession().sync.pull()]);

    expect(selectIsOnline(app.store.getState())).toBe(isOnline);
  });

  it('backs off while some requests succeed and the feed does not answer', async () => {
    const app = await launchTestApp();
    app.server.respondTo('GET /changes', NO_RESPONSE);
    await signInTestUser(app);

    await jest.advanceTimersByTimeAsync(499);

    expect(app.server.findRequests('GET /changes')).toHaveLength(1);
  });

  it('is online again once the server answers', async () => {
    const app = await startIdleApp();
    app.server.respondTo('GET /changes', NO_RESPONSE);
    await Promise.allSettled([app.getSession().sync.pull()]);
    await jest.advanceTimersByTimeAsync(0);

    app.server.respondTo('GET /changes', { data: { nextCursor: '1', hasMore: false } });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(selectIsOnline(app.store.getState())).toBe(true);
  });
});

describe('mail sync', () => {
  it('runs every 15 minutes in the foreground', async () => {
    const app = await startIdleApp({ mailConnections: [buildMailConnection()] });

    await jest.advanceTimersByTimeAsync(2 * MAIL_SYNC_INTERVAL_MS);

    expect(app.server.findRequests('POST /mail/sync')).toHaveLength(2);
  });

  it('runs when the app returns to the foreground', async () => {
    const app = await startIdleApp({ mailConnections: [buildMailConnection()] });
    emitAppState('background');

    emitAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.findRequests('POST /mail/sync')).toHaveLength(1);
  });

  it('is skipped while the connection is expired', async () => {
    const app = await startIdleApp({
      mailConnections: [buildMailConnection({ status: 'expired' })],
    });

    await app.getSession().sync.syncMail();

    expect(app.server.findRequests('POST /mail/sync')).toEqual([]);
  });
});

describe('time zone', () => {
  it('is reported after sign-in', async () => {
    const app = await startTestApp();

    await jest.advanceTimersByTimeAsync(0);

    const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    expect(app.server.findRequests('PATCH /me').map(({ body }) => body)).toEqual([{ timezone }]);
  });

  it('is not reported again while it is unchanged', async () => {
    const app = await startIdleApp();

    await app.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.findRequests('PATCH /me')).toEqual([]);
  });
});

describe('background', () => {
  it('ends the undo windows', async () => {
    const app = await startIdleApp({ notes: [buildNote()] });
    await app.store.dispatch(notesApi.endpoints.deleteNote.initiate({ noteId: 'note-1' }));

    emitAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.findRequests('DELETE /notes/note-1')).toHaveLength(1);
  });

  it('task stores the latest changes', async () => {
    const app = await startIdleApp();
    emitAppState('background');
    app.server.publish({ notes: [buildNote()] });

    const [runTask] = jest.mocked(app.platform.backgroundTask.define).mock.lastCall ?? [];
    await runTask?.();

    expect(await readNote(app)).toEqual(buildNote());
  });
});
