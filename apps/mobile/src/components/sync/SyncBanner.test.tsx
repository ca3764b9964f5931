import { buildErrorResponse } from '@test/fakeServer';
import { buildProfile } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp, type TestApp } from '@test/testApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { profileApi } from '@/store/profileApi';

import { SyncBanner } from './SyncBanner';

function changeSignature(app: TestApp) {
  return app.store.dispatch(profileApi.endpoints.updateProfile.initiate({ signature: 'Alex' }));
}

async function openRejectedWrites(): Promise<TestApp> {
  const app = await startTestApp();
  app.server.respondTo('PATCH /me', buildErrorResponse(422, 'validation_failed'));
  await changeSignature(app);
  await app.synchronize();
  renderWithProviders(<SyncBanner />, app);
  fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
  return app;
}

it('counts the changes that wait offline', async () => {
  const app = await startTestApp();
  app.platform.setOnline(false);
  await changeSignature(app);

  renderWithProviders(<SyncBanner />, app);

  expect(await screen.findByText('You’re offline. 1 change will sync later.')).toBeOnTheScreen();
});

it('explains a rejection in the app’s own words', async () => {
  await openRejectedWrites();

  expect(screen.getByText(/couldn’t accept it as written/)).toBeOnTheScreen();
});

it.each(['Retry', 'Discard'])('disappears after %s', async (action) => {
  const app = await openRejectedWrites();
  app.server.respondTo('PATCH /me', { data: buildProfile({ version: 2, signature: 'Alex' }) });

  fireEvent.press(screen.getByRole('button', { name: `${action}: Change your settings` }));

  await waitFor(() => expect(screen.queryByText(/couldn’t be saved/)).not.toBeOnTheScreen());
});
