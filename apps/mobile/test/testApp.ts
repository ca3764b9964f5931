import { cleanup } from '@testing-library/react-native';

import { createAppStore, type AppStore } from '@/store';
import { localApi, serverApi } from '@/store/baseApi';
import { startLifecycle } from '@/store/lifecycle';
import { signIn } from '@/store/session';
import type { Session } from '@/store/types';
import type { Profile, ServerChanges } from '@/types/feed';

import { createFakePlatform, type FakePlatform } from './fakePlatform';
import { installFakeServer, type FakeServer } from './fakeServer';
import { FakeSocket } from './fakeSocket';
import { buildProfile } from './records';

export interface TestApp {
  store: AppStore;
  platform: FakePlatform;
  server: FakeServer;
  getSession(): Session;
  /** Delivers records or deletions through the change feed. */
  receive(changes: ServerChanges): Promise<void>;
  /** Sends the due outbox writes, then reads the change feed. */
  synchronize(): Promise<void>;
  /** Kills the app and launches it again, with the same files and server. */
  restart(): Promise<TestApp>;
}

const runningStores = new Set<AppStore>();

export async function killApp(store: AppStore): Promise<void> {
  runningStores.delete(store);
  await store.dispatch(async (_dispatch, _getState, extra) => {
    const { session } = extra;
    extra.session = null;
    await session?.close();
  });
  // Also cancels the timers that evict unused cache entries.
  store.dispatch(localApi.util.resetApiState());
  store.dispatch(serverApi.util.resetApiState());
}

afterEach(async () => {
  cleanup();
  for (const store of runningStores) await killApp(store);
});

/** Launches the real store, database and sync code on fake platform services. */
export async function launchStore(platform: FakePlatform): Promise<AppStore> {
  FakeSocket.install();
  const store = createAppStore(platform);
  runningStores.add(store);
  await store.dispatch(startLifecycle());
  return store;
}

export function getStoreSession(store: AppStore): Session {
  const session = store.dispatch((_dispatch, _getState, extra) => extra.session);
  if (!session) throw new Error('No user is signed in.');
  return session;
}

/** Launches the app against a fake server, without signing in. */
export async function launchTestApp(
  platform = createFakePlatform(),
  server = installFakeServer(),
): Promise<TestApp> {
  const store = await launchStore(platform);
  const getSession = () => getStoreSession(store);

  return {
    store,
    platform,
    server,
    getSession,
    receive(changes) {
      server.publish(changes);
      return getSession().sync.pull();
    },
    async synchronize() {
      const { sync } = getSession();
      await sync.flushOutbox();
      await sync.pull();
    },
    async restart() {
      await killApp(store);
      return launchTestApp(platform, server);
    },
  };
}

export async function signInTestUser(app: TestApp, user: Profile = buildProfile()): Promise<void> {
  await app.store.dispatch(signIn({ token: `token-of-${user.id}`, user, isFirstSignIn: false }));
}

/** Launches the app, signs in, and loads `records` through the change feed. */
export async function startTestApp(records: ServerChanges = {}): Promise<TestApp> {
  const app = await launchTestApp();
  await signInTestUser(app, records.profiles?.[0]);
  await app.receive(records);
  return app;
}
