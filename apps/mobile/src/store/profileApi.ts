import { getMailConnection } from '@/database/mailConnections';
import { getProfile } from '@/database/profiles';
import { mailConnections, profiles } from '@/database/schema/account';
import { updateProfileOperation, type ProfileFields } from '@/sync/operations/profile';
import { enqueueWrite } from '@/sync/outbox';
import type { MailConnection, Profile } from '@/types/feed';

import { createLocalQuery, localApi, withTransaction } from './baseApi';

export const profileApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Profile | null, void>(createLocalQuery([profiles], getProfile)),
    getMailConnection: build.query<MailConnection | null, void>(
      createLocalQuery([mailConnections], getMailConnection),
    ),
    updateProfile: build.mutation<number, ProfileFields>({
      queryFn: withTransaction((transaction, fields, { userId }) =>
        enqueueWrite(transaction, updateProfileOperation, { userId, fields }),
      ),
    }),
  }),
});

export const { useGetProfileQuery, useGetMailConnectionQuery, useUpdateProfileMutation } =
  profileApi;
