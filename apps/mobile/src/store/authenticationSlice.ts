import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired` is a 401, `removed` is our 403, and `forbidden` is any other 403, such as a proxy's. */
export type SignOutReason = 'requested' | 'expired' | 'removed' | 'forbidden';

interface AuthenticationState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  userId: string | null;
  isFirstSignIn: boolean;
  signOutReason: SignOutReason | null;
}

const initialState: AuthenticationState = {
  status: 'restoring',
  userId: null,
  isFirstSignIn: false,
  signOutReason: null,
};

export const authenticationSlice = createSlice({
  name: 'authentication',
  initialState,
  reducers: {
    signedIn: (
      _state,
      action: PayloadAction<{ userId: string; isFirstSignIn: boolean }>,
    ): AuthenticationState => ({ ...initialState, ...action.payload, status: 'signedIn' }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>): AuthenticationState => ({
      ...initialState,
      status: 'signedOut',
      signOutReason: action.payload,
    }),
  },
});

export const { signedIn, signedOut } = authenticationSlice.actions;
