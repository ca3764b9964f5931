import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('fails when the user cancels the prompt', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticate('Unlock')).toBe(false);
});

it('succeeds on a device whose passcode was removed', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'passcode_not_set' });

  expect(await biometrics.authenticate('Unlock')).toBe(true);
});
