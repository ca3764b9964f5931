import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from './TextField';

afterEach(() => jest.restoreAllMocks());

it('announces its error to VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<TextField label="Work email" value="" error="Enter an address." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter an address.',
    { queue: true },
  );
});
