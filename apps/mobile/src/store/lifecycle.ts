import { AppState } from 'react-native';

import { syncWithNotifications } from '@/sync/mailNotifications';

import { foregroundChanged, networkChanged } from './connectivitySlice';
import { restoreSession } from './session';
import type { AppThunk } from './types';

function syncInBackground(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { session }) => {
    if (!session) return;
    await syncWithNotifications(session, async () => {
      // A successful pull clears an outdated "unreachable" state, which would hold back the outbox.
      await session.sync.pull();
      await Promise.all([session.sync.flushOutbox(), session.sync.syncMail()]);
    });
  };
}

/**
 * Dispatch once, while the entry module loads: the system can start the background task without
 * mounting a view.
 */
export function startLifecycle(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { platform }) => {
    // `inactive` is a brief iOS state, such as the app switcher, and does not suspend the app.
    dispatch(foregroundChanged(AppState.currentState !== 'background'));
    AppState.addEventListener('change', (state) =>
      dispatch(foregroundChanged(state !== 'background')),
    );
    platform.connectivity.subscribe((hasNetwork) => dispatch(networkChanged(hasNetwork)));

    const restoration = dispatch(restoreSession());
    platform.backgroundTask.define(async () => {
      await restoration;
      await dispatch(syncInBackground());
    });
    return restoration;
  };
}
