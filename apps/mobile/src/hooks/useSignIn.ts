import type { SignOutReason } from '@/store/authenticationSlice';
import { useSignInMutation } from '@/store/signInApi';
import { getAccountErrorMessage } from '@/utils/accountErrors';

import { useAppSelector } from './useAppStore';

const signOutNotices: Record<SignOutReason, string | undefined> = {
  requested: undefined,
  expired: 'Your session has ended. Sign in again; anything unsent is kept.',
  removed: 'You were removed from this workspace.',
  forbidden: 'The server refused access. Sign in again; anything unsent is kept.',
};

export function useSignIn() {
  const [signIn, { error, isLoading, isUninitialized }] = useSignInMutation();
  const signOutReason = useAppSelector((state) => state.authentication.signOutReason);

  return {
    signIn: () => void signIn(),
    isSigningIn: isLoading,
    errorMessage: error && getAccountErrorMessage(error),
    notice: isUninitialized && signOutReason ? signOutNotices[signOutReason] : undefined,
  };
}
