import { buildErrorResponse, NO_RESPONSE } from '@test/fakeServer';
import { buildProfile } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { launchTestApp, startTestApp } from '@test/testApp';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createCodeChallenge } from '@/utils/pkce';

import { SignInScreen } from './SignInScreen';

async function renderSignIn(
  redirectUrl: string | null = 'clearday://auth/callback?code=single-use',
) {
  const app = await launchTestApp();
  app.server.respondTo('POST /auth/start', { data: { authorizationUrl: 'https://login.test' } });
  app.server.respondTo('POST /auth/callback', {
    data: { token: 'token', user: buildProfile(), isFirstSignIn: false },
  });
  jest.mocked(app.platform.authBrowser.openSession).mockResolvedValue(redirectUrl);
  renderWithProviders(<SignInScreen />, app);
  return app;
}

async function pressSignIn() {
  const button = screen.getByRole('button', { name: 'Sign in with work account' });
  await userEvent.press(button);
  await waitFor(() => expect(button).not.toBeBusy());
}

it('starts a session once the browser returns a code', async () => {
  const { store } = await renderSignIn();

  await pressSignIn();

  expect(store.getState().authentication.status).toBe('signedIn');
});

it('completes sign-in with the verifier of its challenge', async () => {
  const { server } = await renderSignIn();

  await pressSignIn();

  const [start, callback] = server.findRequests(/^POST \/auth\//);
  const challenge = await createCodeChallenge(String(callback?.body.codeVerifier));
  expect(start?.body.codeChallenge).toBe(challenge);
});

it('shows no error when the user closes the browser', async () => {
  await renderSignIn(null);

  await pressSignIn();

  expect(screen.queryByRole('alert')).toBeNull();
});

it('tells an uninvited account that it needs an invitation', async () => {
  const { server } = await renderSignIn();
  server.respondTo('POST /auth/callback', buildErrorResponse(403, 'invitation_required'));

  await pressSignIn();

  expect(screen.getByRole('alert')).toHaveTextContent('You need an invitation to join a workspace');
});

it('shows the offline banner when the server is unreachable', async () => {
  const { server } = await renderSignIn();
  server.respondTo('POST /auth/start', NO_RESPONSE);

  await pressSignIn();

  expect(screen.getByRole('status')).toHaveTextContent(/Can’t reach Clearday/);
});

it('shows the offline banner while the device has no network', async () => {
  const { platform } = await renderSignIn();

  await act(async () => platform.setOnline(false));

  expect(screen.getByRole('status')).toHaveTextContent(/You’re offline/);
});

it('explains a sign-out that an expired token caused', async () => {
  const app = await startTestApp();
  app.server.respondTo('GET /changes', buildErrorResponse(401, 'invalid_token'));
  await Promise.allSettled([app.synchronize()]);

  renderWithProviders(<SignInScreen />, app);

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});
