import {
  disconnectMail,
  type MailConsentOutcome,
  requestMailConsent,
} from '@/services/authorizationService';
import { storeServerChanges } from '@/sync/cache';

import { serverApi, withSession } from './baseApi';

export const mailConnectionApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    connectMail: build.mutation<MailConsentOutcome, void>({
      queryFn: withSession(async ({ database, http, platform }) => {
        const outcome = await requestMailConsent(http, platform.authBrowser);
        if (outcome.status === 'connected') {
          await database.write((transaction) =>
            storeServerChanges(transaction, { mailConnections: [outcome.connection] }),
          );
        }
        return outcome;
      }),
    }),
    disconnectMail: build.mutation<void, void>({
      queryFn: withSession(async ({ http, sync }) => {
        await disconnectMail(http);
        await sync.pull();
      }),
    }),
  }),
});

export const { useConnectMailMutation, useDisconnectMailMutation } = mailConnectionApi;
