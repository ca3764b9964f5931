import { deleteLocalDatabase, openLocalDatabase } from '@/database/localDatabase';
import { pruneDeletionMarkers } from '@/database/serverRecords';
import { createApiClient } from '@/services/apiClient';
import type { ApiError } from '@/services/apiError';
import { revokeToken } from '@/services/profileService';
import { storeServerChanges } from '@/sync/cache';
import { createSynchronizer } from '@/sync/synchronizer';
import type { Schemas } from '@/types/api';

import { signedIn, signedOut, type SignOutReason } from './authenticationSlice';
import { localApi, serverApi } from './baseApi';
import {
  pullSettled,
  reachabilityChanged,
  selectIsOnline,
  socketEventReceived,
} from './connectivitySlice';
import type { AppThunk, Session } from './types';

const CREDENTIALS_KEY = 'credentials';
const REMOVED_ERROR_CODE = 'user_removed';

interface Credentials {
  userId: string;
  token: string;
}

function getSignOutReason({ status, code }: ApiError): SignOutReason {
  if (status === 401) return 'expired';
  return code === REMOVED_ERROR_CODE ? 'removed' : 'forbidden';
}

function openSession({ userId, token }: Credentials): AppThunk<Promise<Session>> {
  return async (dispatch, getState, { platform }) => {
    const database = await openLocalDatabase(platform.databaseFiles, userId);
    await database.write(pruneDeletionMarkers);
    const unsubscribe = database.subscribe((tableNames) => {
      dispatch(localApi.util.invalidateTags(tableNames.map((id) => ({ type: 'Table', id }))));
    });

    const abortController = new AbortController();
    const http = createApiClient({
      apiUrl: platform.apiUrl,
      token,
      signal: abortController.signal,
      onReachabilityChange: (isReachable) => dispatch(reachabilityChanged(isReachable)),
      onAccessDenied: (error) => void dispatch(endSession(getSignOutReason(error))),
    });

    const context = { database, http, platform };
    const sync = createSynchronizer(context, {
      token,
      isOnline: () => selectIsOnline(getState()),
      onPullSettled: (outcome) => {
        if (!abortController.signal.aborted) dispatch(pullSettled(outcome));
      },
      onSocketEvent: (event) => dispatch(socketEventReceived(event)),
    });

    async function close(): Promise<void> {
      unsubscribe();
      abortController.abort();
      await sync.stop();
      await database.close();
    }

    return { ...context, userId, token, sync, close };
  };
}

function activateSession(session: Session, isFirstSignIn: boolean): AppThunk {
  return (dispatch, _getState, extra) => {
    extra.session = session;
    // Queries that ran while signed out hold an error.
    dispatch(localApi.util.resetApiState());
    dispatch(signedIn({ userId: session.userId, isFirstSignIn }));
    void session.sync.flushOutbox();
    // Registration fails where the user has turned off background refresh; the app works without it.
    void Promise.allSettled([extra.platform.backgroundTask.register()]);
  };
}

/** Keeps the user's data and outbox, unless they asked to sign out or were removed. */
function endSession(reason: SignOutReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const { platform, session } = extra;
    if (!session || getState().authentication.status !== 'signedIn') return;
    dispatch(signedOut(reason));
    // An open editor saves its text on that action, and the save needs the session.
    await Promise.all(dispatch(localApi.util.getRunningMutationsThunk()));
    extra.session = null;
    dispatch(localApi.util.resetApiState());
    dispatch(serverApi.util.resetApiState());

    await Promise.all([session.close(), platform.secureStore.deleteItem(CREDENTIALS_KEY)]);
    if (reason === 'requested' || reason === 'removed') {
      await deleteLocalDatabase(platform.databaseFiles, session.userId);
      await Promise.all([platform.files.removeAll(), platform.notifications.dismissAll()]);
    }
    await platform.backgroundTask.unregister();
  };
}

/** Signs in from the secure store, without the network, so that the app also launches offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    try {
      const storedCredentials = await platform.secureStore.getItem(CREDENTIALS_KEY);
      if (storedCredentials === null) {
        dispatch(signedOut(null));
        return;
      }
      const session = await dispatch(openSession(JSON.parse(storedCredentials) as Credentials));
      dispatch(activateSession(session, false));
    } catch (error) {
      dispatch(signedOut(null));
      throw error;
    }
  };
}

/** Takes the response of `POST /auth/callback`. */
export function signIn({
  token,
  user,
  isFirstSignIn,
}: Schemas['SignInResult']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    const credentials: Credentials = { userId: user.id, token };
    await platform.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    const session = await dispatch(openSession(credentials));
    await session.database.write((transaction) =>
      storeServerChanges(transaction, { profiles: [user] }),
    );
    dispatch(activateSession(session, isFirstSignIn));
  };
}

/** Erases this user's data from the device. Offline, the token is erased but cannot be revoked. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform, session }) => {
    if (!session) return;
    // The session's own client is aborted as the session ends.
    const http = createApiClient({ apiUrl: platform.apiUrl, token: session.token });
    await dispatch(endSession('requested'));
    await Promise.allSettled([revokeToken(http)]);
  };
}
