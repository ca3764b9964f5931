import { AppState, type AppStateStatus } from 'react-native';

/** Calls every listener that was added to the preset's AppState mock and has not been removed. */
export function emitAppState(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener], index) => {
    const subscription = results[index]?.value as { remove: jest.Mock };
    if (subscription.remove.mock.calls.length === 0) listener(state);
  });
}
