import { waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '@test/fakePlatform';
import { NO_RESPONSE, buildErrorResponse, type FakeResponse } from '@test/fakeServer';
import { createMemoryDatabaseFiles } from '@test/memoryDatabaseFiles';
import { buildProfile } from '@test/records';
import { launchTestApp, signInTestUser, startTestApp, type TestApp } from '@test/testApp';

import { listOutboxWrites } from '@/database/outbox';
import { getProfile } from '@/database/profiles';

import { profileApi } from './profileApi';
import { signOut } from './session';

async function startAppWithFiles() {
  const databaseFiles = createMemoryDatabaseFiles();
  const app = await launchTestApp(createFakePlatform({ databaseFiles }));
  await signInTestUser(app);
  await app.synchronize();
  return { app, databaseFiles };
}

async function queueWriteOffline(app: TestApp): Promise<void> {
  app.platform.setOnline(false);
  await app.store.dispatch(profileApi.endpoints.updateProfile.initiate({ signature: 'Alex' }));
}

async function denyAccess(app: TestApp, response: FakeResponse): Promise<void> {
  app.server.respondTo(/./, response);
  await Promise.allSettled([app.getSession().sync.pull()]);
  await waitFor(() => expect(app.platform.backgroundTask.unregister).toHaveBeenCalled());
}

describe('launch', () => {
  it('is signed out without stored credentials', async () => {
    const app = await launchTestApp();

    expect(app.store.getState().authentication.status).toBe('signedOut');
  });

  it('restores the session and its data while the server is unreachable', async () => {
    const app = await startTestApp();
    app.server.respondTo(/./, NO_RESPONSE);

    const restartedApp = await app.restart();

    const profile = await getProfile(restartedApp.getSession().database.reader);
    expect(profile?.displayName).toBe('Alex Marin');
  });

  it('sends the writes that were queued before a restart', async () => {
    const app = await startTestApp();
    await queueWriteOffline(app);
    const restartedApp = await app.restart();

    restartedApp.platform.setOnline(true);

    await waitFor(() =>
      expect(app.server.findRequests('PATCH /me').map(({ body }) => body)).toContainEqual({
        signature: 'Alex',
      }),
    );
  });
});

describe('token loss', () => {
  it.each([
    ['expired', buildErrorResponse(401, 'invalid_token')],
    ['removed', buildErrorResponse(403, 'user_removed')],
    ['forbidden', { status: 403, data: '<h1>Forbidden</h1>' }],
  ])('signs out with the reason %s', async (signOutReason, response) => {
    const app = await startTestApp();

    await denyAccess(app, response);

    expect(app.store.getState().authentication).toMatchObject({
      status: 'signedOut',
      signOutReason,
    });
  });

  it('keeps the outbox for the same user after a 401', async () => {
    const app = await startTestApp();
    await queueWriteOffline(app);
    await denyAccess(app, buildErrorResponse(401, 'invalid_token'));

    await signInTestUser(app);

    expect(await listOutboxWrites(app.getSession().database.reader)).toHaveLength(1);
  });

  it('does not give that outbox to another user', async () => {
    const app = await startTestApp();
    await queueWriteOffline(app);
    await denyAccess(app, buildErrorResponse(401, 'invalid_token'));

    await signInTestUser(app, buildProfile({ id: 'user-2' }));

    expect(await listOutboxWrites(app.getSession().database.reader)).toEqual([]);
  });

  it('erases the data of a removed user', async () => {
    const { app, databaseFiles } = await startAppWithFiles();

    await denyAccess(app, buildErrorResponse(403, 'user_removed'));

    expect(databaseFiles.listFileNames()).toEqual([]);
  });

  it('keeps the data after the 403 of a proxy', async () => {
    const { app, databaseFiles } = await startAppWithFiles();

    await denyAccess(app, { status: 403, data: '<h1>Forbidden</h1>' });

    expect(databaseFiles.listFileNames()).toHaveLength(1);
  });
});

describe('signOut', () => {
  it('erases the database', async () => {
    const { app, databaseFiles } = await startAppWithFiles();

    await app.store.dispatch(signOut());

    expect(databaseFiles.listFileNames()).toEqual([]);
  });

  it('revokes the token', async () => {
    const app = await startTestApp();

    await app.store.dispatch(signOut());

    expect(app.server.findRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  it('lasts across a restart when the server is unreachable', async () => {
    const app = await startTestApp();
    app.server.respondTo(/./, NO_RESPONSE);

    await app.store.dispatch(signOut());

    const restartedApp = await app.restart();
    expect(restartedApp.store.getState().authentication.status).toBe('signedOut');
  });
});
