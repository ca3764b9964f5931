import { buildErrorResponse } from '@test/fakeServer';
import { buildMailConnection } from '@test/records';
import { renderAccountScreen } from '@test/renderAccountScreen';
import { startTestApp } from '@test/testApp';
import { screen, userEvent } from '@testing-library/react-native';

const ADMIN_CONSENT_URL = 'https://login.test/adminconsent';

async function renderMailConnect(
  redirectUrl: string | null = 'clearday://auth/callback?code=single-use',
) {
  const app = await startTestApp();
  app.server.respondTo('POST /mail/connect', {
    data: { authorizationUrl: 'https://login.test', adminConsentUrl: ADMIN_CONSENT_URL },
  });
  jest.mocked(app.platform.authBrowser.openSession).mockResolvedValue(redirectUrl);
  await renderAccountScreen('MailConnect', app);
  return app;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('confirms a completed consent', async () => {
  const { server } = await renderMailConnect();
  server.respondTo('POST /mail/connect/callback', { data: buildMailConnection() });

  await pressButton('Connect Microsoft 365');

  expect(await screen.findByText('Microsoft 365 connected')).toBeVisible();
});

it('names the cause when another account gave consent', async () => {
  const { server } = await renderMailConnect();
  server.respondTo(
    'POST /mail/connect/callback',
    buildErrorResponse(400, 'consent_account_mismatch'),
  );

  await pressButton('Connect Microsoft 365');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That was another account/);
});

it('offers the approval link when the browser never redirects back', async () => {
  const { platform } = await renderMailConnect(null);
  await pressButton('Connect Microsoft 365');

  await pressButton('Copy approval link');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith(ADMIN_CONSENT_URL);
});
