import { emitAppState } from '@test/appState';
import { buildErrorResponse, NO_RESPONSE } from '@test/fakeServer';
import { buildProfile } from '@test/records';
import { launchTestApp, signInTestUser, startTestApp, type TestApp } from '@test/testApp';
import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, getInitialURL } from 'expo-linking';

import { App } from './App';
import { IS_APP_LOCK_ENABLED } from './constants/storedValues';
import { setStoredValue } from './database/storedValues';
import { signIn } from './store/session';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// Navigators finish their transitions on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

function renderApp({ platform, store }: TestApp, launchUrl: string | null = null) {
  jest.mocked(getInitialURL).mockResolvedValue(launchUrl);
  render(<App platform={platform} store={store} />);
}

async function openLink(url: string) {
  const [, listener] = jest.mocked(addEventListener).mock.lastCall ?? [];
  await act(async () => listener?.({ url }));
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function startLockedApp(): Promise<TestApp> {
  const app = await startTestApp();
  await app
    .getSession()
    .database.write((transaction) => setStoredValue(transaction, IS_APP_LOCK_ENABLED, true));
  jest.mocked(app.platform.biometrics.authenticate).mockResolvedValue(false);
  return app;
}

it('starts at Mail Connect after the first sign-in', async () => {
  const app = await launchTestApp();
  renderApp(app);
  await findHeading('Know what needs you today');

  await act(() =>
    app.store.dispatch(signIn({ token: 'token', user: buildProfile(), isFirstSignIn: true })),
  );

  expect(await findHeading('Connect your mail')).toBeOnTheScreen();
});

it('starts at the screen of the launch link', async () => {
  renderApp(await startTestApp(), 'clearday://settings');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

it('asks for sign-in when a link launches it without a session', async () => {
  renderApp(await launchTestApp(), 'clearday://thread/42');

  expect(await findHeading('Know what needs you today')).toBeOnTheScreen();
});

it('stays on its screen when the sign-in redirect arrives as a link', async () => {
  renderApp(await startTestApp(), 'clearday://settings');
  await findHeading('Settings');

  await openLink('clearday://auth/callback?code=single-use');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('keeps the screen of a link under the lock', async () => {
  renderApp(await startLockedApp());
  await findHeading('Clearday is locked');

  await openLink('clearday://settings');

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

it('shows the screen of a link after unlocking', async () => {
  const app = await startLockedApp();
  renderApp(app, 'clearday://settings');
  await findHeading('Clearday is locked');
  jest.mocked(app.platform.biometrics.authenticate).mockResolvedValue(true);

  await act(async () => emitAppState('background'));
  await act(async () => emitAppState('active'));

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

it('stays locked when the same user signs in again', async () => {
  const app = await startLockedApp();
  app.server.respondTo('GET /changes', buildErrorResponse(401, 'invalid_token'));
  await Promise.allSettled([app.synchronize()]);
  renderApp(app);
  await findHeading('Know what needs you today');
  app.server.respondTo('GET /changes', NO_RESPONSE);

  await act(() => signInTestUser(app));

  expect(await findHeading('Clearday is locked')).toBeOnTheScreen();
});
