import { buildProfile } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp, type TestApp } from '@test/testApp';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { profileApi } from '@/store/profileApi';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings(app: TestApp) {
  renderWithProviders(<SettingsScreen />, app);
  await screen.findByText(buildProfile().email);
}

it('hides Team from a member', async () => {
  await renderSettings(await startTestApp());

  expect(screen.queryByRole('button', { name: /^Team/ })).toBeNull();
});

it('warns that signing out loses unsent writes', async () => {
  const app = await startTestApp();
  app.platform.setOnline(false);
  await app.store.dispatch(profileApi.endpoints.updateProfile.initiate({ signature: 'Alex' }));
  await renderSettings(app);

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/You’ll lose 1 unsent change/)).toBeVisible();
});

it('disables app lock with an explanation when no biometrics are enrolled', async () => {
  const app = await startTestApp();
  jest.mocked(app.platform.biometrics.isEnrolled).mockResolvedValue(false);

  await renderSettings(app);

  expect(await screen.findByText(/Set up face or fingerprint unlock/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
});

it('leaves app lock off when the biometric prompt fails', async () => {
  const app = await startTestApp();
  jest.mocked(app.platform.biometrics.authenticate).mockResolvedValue(false);
  await renderSettings(app);

  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  await waitFor(() => expect(app.platform.biometrics.authenticate).toHaveBeenCalled());
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
