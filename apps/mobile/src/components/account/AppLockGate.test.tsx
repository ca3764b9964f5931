import { emitAppState } from '@test/appState';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp } from '@test/testApp';
import { act, screen, userEvent } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { Dialog, Text } from '@/components/common';
import { IS_APP_LOCK_ENABLED } from '@/constants/storedValues';
import { setStoredValue } from '@/database/storedValues';

import { AppLockGate } from './AppLockGate';

const PRIVATE_TEXT = 'Budget sign-off';
const LOCK_TITLE = 'Clearday is locked';

async function changeAppState(state: AppStateStatus) {
  await act(async () => emitAppState(state));
}

async function renderGate({
  isEnabled = true,
  isAccepted = true,
  content = <Text>{PRIVATE_TEXT}</Text>,
} = {}) {
  const app = await startTestApp();
  await app
    .getSession()
    .database.write((transaction) => setStoredValue(transaction, IS_APP_LOCK_ENABLED, isEnabled));
  const authenticate = jest.mocked(app.platform.biometrics.authenticate);
  authenticate.mockResolvedValue(isAccepted);
  renderWithProviders(<AppLockGate>{content}</AppLockGate>, app);
  return authenticate;
}

it('never prompts while the setting is off', async () => {
  const authenticate = await renderGate({ isEnabled: false });
  await screen.findByText(PRIVATE_TEXT);

  await changeAppState('background');
  await changeAppState('active');

  expect(authenticate).not.toHaveBeenCalled();
});

it('hides the app at launch until the user authenticates', async () => {
  await renderGate({ isAccepted: false });

  await screen.findByText(LOCK_TITLE);

  expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
});

it('offers no action but Unlock', async () => {
  await renderGate({ isAccepted: false });

  await screen.findByText(LOCK_TITLE);

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
});

it('prompts again on Unlock', async () => {
  const authenticate = await renderGate({ isAccepted: false });
  const unlockButton = await screen.findByRole('button', { name: 'Unlock' });
  authenticate.mockResolvedValue(true);

  await userEvent.press(unlockButton);

  expect(await screen.findByText(PRIVATE_TEXT)).toBeVisible();
});

it('locks on return from the background', async () => {
  const authenticate = await renderGate();
  await screen.findByText(PRIVATE_TEXT);
  authenticate.mockResolvedValue(false);

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

it('covers the app in the app switcher', async () => {
  await renderGate();
  await screen.findByText(PRIVATE_TEXT);

  await changeAppState('inactive');

  expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
});

it('does not prompt in a loop when the prompt itself backgrounds the app', async () => {
  const authenticate = await renderGate();
  await screen.findByText(PRIVATE_TEXT);
  let finishPrompt: (isAuthenticated: boolean) => void = () => {};
  authenticate.mockReset().mockReturnValue(new Promise((resolve) => (finishPrompt = resolve)));
  await changeAppState('background');
  await changeAppState('active');

  await changeAppState('background');
  await act(async () => finishPrompt(false));
  await changeAppState('active');

  expect(authenticate).toHaveBeenCalledTimes(1);
});

it('removes an open dialog, which would appear above the cover', async () => {
  const content = (
    <Dialog
      isVisible
      title={PRIVATE_TEXT}
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
  await renderGate({ content });
  await screen.findByText(PRIVATE_TEXT);

  await changeAppState('background');

  expect(screen.queryByText(PRIVATE_TEXT, { includeHiddenElements: true })).toBeNull();
});
