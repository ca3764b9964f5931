import type { SignOutReason } from '@/store/authenticationSlice';
import { useSignInMutation } from '@/store/signInApi';
import { getAccountErrorMessage } from '@/utils/accountErrors';

import { useAppSelector } from './useAppStore';
import { useIsOnline } from './useSyncStatus';

const signOutNotices: Record<SignOutReason, string | undefined> = {
  requested: undefined,
  expired: 'Your session has ended. Sign in again; anything unsent is kept.',
  removed: 'You were removed from this workspace.',
  forbidden: 'The server refused access. Sign in again; anything unsent is kept.',
};

export function useSignIn() {
  const [signIn, { error, isLoading, isUninitialized }] = useSignInMutation();
  const signOutReason = useAppSelector((state) => state.authentication.signOutReason);
  const isOnline = useIsOnline();
  const isServerUnreachable = error?.code === 'network_error';
  const failureMessage = error && getAccountErrorMessage(error);

  function getOfflineMessage(): string | undefined {
    if (!isOnline) return 'You’re offline. Signing in needs a connection.';
    return isServerUnreachable ? failureMessage : undefined;
  }

  return {
    signIn: () => void signIn(),
    isSigningIn: isLoading,
    offlineMessage: getOfflineMessage(),
    errorMessage: isServerUnreachable ? undefined : failureMessage,
    notice: isUninitialized && signOutReason ? signOutNotices[signOutReason] : undefined,
  };
}
