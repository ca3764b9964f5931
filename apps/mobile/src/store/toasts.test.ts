import { createFakePlatform } from '@test/fakePlatform';

import { createAppStore } from '.';
import { showToast } from './toasts';
import { toastActionPressed, toastDismissed } from './toastSlice';

function showUndoToast(store = createAppStore(createFakePlatform())) {
  const onPress = jest.fn();
  store.dispatch(showToast({ message: 'Done', action: { label: 'Undo', onPress } }));
  return { store, onPress, toastId: store.getState().toast.current?.id ?? '' };
}

it('runs the action once when it is pressed twice', () => {
  const { store, onPress, toastId } = showUndoToast();

  store.dispatch(toastActionPressed(toastId));
  store.dispatch(toastActionPressed(toastId));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not run the action of a dismissed toast', () => {
  const { store, onPress, toastId } = showUndoToast();

  store.dispatch(toastDismissed(toastId));

  expect(onPress).not.toHaveBeenCalled();
});

it('does not run the action of a replaced toast', () => {
  const { store, onPress } = showUndoToast();
  const replacement = showUndoToast(store);

  store.dispatch(toastActionPressed(replacement.toastId));

  expect(onPress).not.toHaveBeenCalled();
});

it('keeps a newer toast when the timer of an older one ends', () => {
  const { store, toastId } = showUndoToast();
  store.dispatch(showToast({ message: 'Sent' }));

  store.dispatch(toastDismissed(toastId));

  expect(store.getState().toast.current?.message).toBe('Sent');
});
