import { renderWithProviders } from '@test/renderWithProviders';
import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

it('closes on Android’s back button, instead of the screen under it', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithProviders(
    <Sheet isVisible={false} title="Notes" onClose={onClose}>
      {null}
    </Sheet>,
  );
  screen.rerender(
    <Sheet isVisible title="Notes" onClose={onClose}>
      {null}
    </Sheet>,
  );

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
