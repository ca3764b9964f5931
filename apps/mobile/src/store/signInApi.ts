import { createApiClient } from '@/services/apiClient';
import { createRequestFailure } from '@/services/apiError';
import { requestSignIn } from '@/services/authorizationService';

import { serverApi } from './baseApi';
import { signIn } from './session';
import type { StoreExtra } from './types';

export const signInApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<null, void>({
      async queryFn(_argument, { dispatch, extra }) {
        const { apiUrl, authBrowser } = (extra as StoreExtra).platform;
        try {
          const result = await requestSignIn(createApiClient({ apiUrl }), authBrowser);
          if (result) await dispatch(signIn(result));
          return { data: null };
        } catch (error) {
          return { error: createRequestFailure(error) };
        }
      },
    }),
  }),
});

export const { useSignInMutation } = signInApi;
