import { listCorrespondents } from '@/database/correspondents';
import {
  getLocalDraft,
  listEditableDrafts,
  type LocalDraft,
  saveLocalDraft,
} from '@/database/localDrafts';
import { drafts, localDrafts } from '@/database/schema/compose';
import { outbox } from '@/database/schema/sync';
import { postAiDraft } from '@/services/composeService';
import { removeAttachmentFiles } from '@/sync/draftFiles';
import { openDraft } from '@/sync/openDraft';
import {
  cancelSend,
  discardDraft,
  listOutgoingDrafts,
  queueSend,
  type SendOptions,
} from '@/sync/outgoingDrafts';
import type { Schemas } from '@/types/api';
import type { DraftContent, OutgoingDraft, Recipient } from '@/types/compose';
import { rankContacts } from '@/utils/compose/contacts';

import { createLocalQuery, localApi, serverApi, withSession, withTransaction } from './baseApi';

export const composeApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    // Read once: from then on, Compose holds the content.
    openDraft: build.query({ ...createLocalQuery([], openDraft), keepUnusedDataFor: 0 }),
    listContacts: build.query<Recipient[], void>(
      createLocalQuery([], async (reader) => rankContacts(await listCorrespondents(reader))),
    ),
    listEditableDrafts: build.query<LocalDraft[], void>(
      createLocalQuery([localDrafts, drafts], listEditableDrafts),
    ),
    listOutgoingDrafts: build.query<OutgoingDraft[], void>(
      createLocalQuery([localDrafts, drafts, outbox], listOutgoingDrafts),
    ),

    saveDraft: build.mutation<void, DraftContent>({ queryFn: withTransaction(saveLocalDraft) }),
    queueSend: build.mutation<boolean, SendOptions>({ queryFn: withTransaction(queueSend) }),
    cancelSend: build.mutation<boolean, string>({ queryFn: withTransaction(cancelSend) }),
    discardDraft: build.mutation<boolean, string>({
      queryFn: withSession(async ({ database, platform }, draftId) => {
        const { localDraft, isDiscarded } = await database.write(async (transaction) => ({
          localDraft: await getLocalDraft(transaction, draftId),
          isDiscarded: await discardDraft(transaction, draftId),
        }));
        if (localDraft && isDiscarded) {
          await removeAttachmentFiles(platform.files, localDraft.content.attachments);
        }
        return isDiscarded;
      }),
    }),
  }),
});

const aiDraftApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    generateAiDraft: build.mutation<Schemas['AiDraftPublic'], Schemas['AiDraftCreate']>({
      queryFn: withSession(({ http }, request) => postAiDraft(http, request)),
    }),
  }),
});

export const {
  useOpenDraftQuery,
  useListContactsQuery,
  useListEditableDraftsQuery,
  useListOutgoingDraftsQuery,
} = composeApi;
export const { useGenerateAiDraftMutation } = aiDraftApi;
