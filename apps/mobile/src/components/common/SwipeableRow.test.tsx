import { renderWithProviders } from '@test/renderWithProviders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SWIPE_THRESHOLD } from '@/hooks/useRowSwipe';

import { SwipeableRow } from './SwipeableRow';
import { Text } from './Text';

function renderRow() {
  const onTrigger = jest.fn();
  const { platform } = renderWithProviders(
    <SwipeableRow
      itemId="1"
      accessibilityLabel="Budget"
      onPress={jest.fn()}
      leftAction={{ label: 'Done', icon: 'checkmark', tone: 'done', removesRow: true, onTrigger }}
    >
      <Text>Budget</Text>
    </SwipeableRow>,
  );
  return { onTrigger, platform };
}

async function swipeRow(translationX: number, finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-1'), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: finalState, translationX },
    ]),
  );
}

it('triggers the action after a swipe past the threshold', async () => {
  const { onTrigger } = renderRow();

  await swipeRow(SWIPE_THRESHOLD);

  expect(onTrigger).toHaveBeenCalledTimes(1);
});

it.each([
  ['a short swipe', SWIPE_THRESHOLD - 1, State.END],
  ['a swipe towards a side without an action', -SWIPE_THRESHOLD, State.END],
  ['a swipe that the system cancels', SWIPE_THRESHOLD, State.CANCELLED],
])('ignores %s', async (_description, translationX, finalState) => {
  const { onTrigger } = renderRow();

  await swipeRow(translationX, finalState);

  expect(onTrigger).not.toHaveBeenCalled();
});

it('plays a haptic at the threshold', async () => {
  const { platform } = renderRow();

  await swipeRow(SWIPE_THRESHOLD);

  expect(platform.haptics.signalThreshold).toHaveBeenCalledTimes(1);
});

it('offers the action to a screen reader', () => {
  const { onTrigger } = renderRow();

  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Done' },
  });

  expect(onTrigger).toHaveBeenCalledTimes(1);
});
