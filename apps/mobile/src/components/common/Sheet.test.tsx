import { renderWithProviders } from '@test/renderWithProviders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Stack } from '@/navigation/navigators';

import { Sheet } from './Sheet';

// The stack opens a screen on an animation frame, which would otherwise fire outside `act`.
jest.useFakeTimers();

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

it('closes on VoiceOver’s escape gesture', () => {
  const onClose = jest.fn();
  renderWithProviders(
    <Sheet isVisible title="Notes" onClose={onClose}>
      {null}
    </Sheet>,
  );

  fireEvent(screen.getByLabelText('Notes'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes when another screen opens', async () => {
  const onClose = jest.fn();
  const { navigationRef } = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Tabs">
        {() => (
          <Sheet isVisible title="Notes" onClose={onClose}>
            {null}
          </Sheet>
        )}
      </Stack.Screen>
      <Stack.Screen name="Agenda">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );

  await act(async () => navigationRef.navigate('Agenda'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
