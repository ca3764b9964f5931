import { createListenerMiddleware } from '@reduxjs/toolkit';

import { endUndoWindows } from '@/database/outbox';

import { serverApi } from './baseApi';
import { selectIsOnline } from './connectivitySlice';
import { listenForSendOutcomes } from './sendOutcomes';
import { showToast } from './toasts';
import type { AppDispatch, RootState, StoreExtra } from './types';

function selectIsLive({ authentication, connectivity }: RootState): boolean {
  return (
    authentication.status === 'signedIn' && connectivity.isForeground && connectivity.hasNetwork
  );
}

function detectChange(selectValue: (state: RootState) => unknown) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    selectValue(state) !== selectValue(previousState);
}

/** Connects the session's synchronizer to the state of the device. */
export function createListeners(extra: StoreExtra) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  listeners.startListening({
    predicate: detectChange(selectIsLive),
    effect: (_action, { getState }) => extra.session?.sync.setLive(selectIsLive(getState())),
  });

  listeners.startListening({
    predicate: detectChange(selectIsOnline),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsOnline(getState())) {
        dispatch(serverApi.internalActions.onOnline());
        await extra.session?.sync.flushOutbox();
      } else {
        // The pull and its retries detect when the server answers again.
        extra.session?.sync.schedulePull();
      }
    },
  });

  listeners.startListening({
    predicate: detectChange((state) => state.connectivity.isForeground),
    effect: async (_action, { getState }) => {
      // The system may suspend the app before an undo window ends.
      if (!getState().connectivity.isForeground)
        await extra.session?.database.write(endUndoWindows);
    },
  });

  listeners.startListening({
    type: 'localApi/executeMutation/rejected',
    effect: (_action, { dispatch }) => {
      const message = 'Couldn’t save on this phone. Check its free storage.';
      if (extra.session) dispatch(showToast({ message, tone: 'error' }));
    },
  });

  listenForSendOutcomes(listeners, extra);

  return listeners.middleware;
}
