import type { LocalFile } from '@/platform/types';
import { downloadAttachment, requestThreadSummary } from '@/services/mailService';
import { storeServerChanges } from '@/sync/cache';
import { cacheEmailBody } from '@/sync/mailBodies';
import type { EmailAttachment } from '@/types/mail';

import { serverApi, withSession } from './baseApi';

export const mailServerApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    cacheEmailBody: build.query<null, string>({
      queryFn: withSession(async (session, emailId) => {
        await cacheEmailBody(session, emailId);
        return null;
      }),
      // Each opening checks again, since a body can lack its inline images.
      keepUnusedDataFor: 0,
    }),
    summarizeThread: build.mutation<void, string>({
      queryFn: withSession(async ({ database, http }, threadId) => {
        const threadSummaries = [await requestThreadSummary(http, threadId)];
        await database.write((transaction) => storeServerChanges(transaction, { threadSummaries }));
      }),
    }),
    loadAttachment: build.mutation<LocalFile, { emailId: string; attachment: EmailAttachment }>({
      queryFn: withSession(async ({ http, platform: { files } }, { emailId, attachment }) => {
        const { id, name, contentType } = attachment;
        const descriptor = { cacheKey: `${emailId}/${id}`, name, contentType };
        return (
          (await files.findCached(descriptor)) ??
          files.saveToCache(descriptor, await downloadAttachment(http, emailId, id))
        );
      }),
    }),
  }),
});

export const { useCacheEmailBodyQuery, useSummarizeThreadMutation, useLoadAttachmentMutation } =
  mailServerApi;
