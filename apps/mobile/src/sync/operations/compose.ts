import { getLocalDraft, updateLocalDraft } from '@/database/localDrafts';
import { ignoreNotFound } from '@/services/apiError';
import { postDiscard, postSend, putUpload } from '@/services/composeService';
import type { Draft } from '@/types/feed';
import type { SendRequest } from '@/utils/compose/requests';
import { NO_SUBJECT_LABEL } from '@/utils/mail/threads';

import type { Operation, SyncContext } from '../operation';

/** A reply that leaves later than this after the tap was queued offline. */
const MAX_PROMPT_SEND_DELAY_MS = 30_000;
const MAX_UNACKNOWLEDGED_FRACTION = 0.99;

export interface SendPayload {
  request: SendRequest;
  /** Epoch milliseconds. */
  queuedAt: number;
  wasQueuedOffline: boolean;
  /** For a reply, the newest message of its thread on this device at `queuedAt`. */
  lastSeenEmailId: string | null;
}

/** Skips the files that an earlier try of this attempt uploaded, also after a restart. */
async function uploadAttachments(context: SyncContext, draftId: string): Promise<void> {
  const { database, http, platform } = context;
  const localDraft = await getLocalDraft(database.reader, draftId);
  if (!localDraft) return;
  const uploadFractions = { ...localDraft.uploadFractions };

  function saveFraction(attachmentId: string, fraction: number): Promise<void> {
    uploadFractions[attachmentId] = fraction;
    return database.write((transaction) =>
      updateLocalDraft(transaction, draftId, { uploadFractions }),
    );
  }

  for (const attachment of localDraft.content.attachments) {
    if (attachment.source !== 'device' || uploadFractions[attachment.id] === 1) continue;
    const form = await platform.files.createUploadForm(attachment.file);
    // React Native percent-encodes the file name of a part.
    form.append('name', attachment.name);
    await putUpload(http, attachment.id, form, (fraction) => {
      if (uploadFractions[attachment.id] === 1) return;
      void saveFraction(attachment.id, Math.min(fraction, MAX_UNACKNOWLEDGED_FRACTION));
    });
    await saveFraction(attachment.id, 1);
  }
}

export const sendDraftOperation: Operation<SendPayload, Draft> = {
  type: 'sendDraft',
  describe: ({ request }) => `Send “${request.subject || NO_SUBJECT_LABEL}”`,
  getEntityKeys: ({ request }) => [`draft:${request.id}`],
  getLocalChanges({ request, queuedAt }) {
    const updatedAt = new Date(queuedAt).toISOString();
    const fields = { ...request, status: 'sending' as const, failure: null, updatedAt };
    const key = { resource: 'drafts' as const, id: request.id };
    return request.attempt === 1
      ? [{ ...key, type: 'insert', record: { ...fields, version: 0 } }]
      : [{ ...key, type: 'update', fields }];
  },
  async send(context, { request, queuedAt, wasQueuedOffline, lastSeenEmailId }) {
    const isDelayed = wasQueuedOffline || Date.now() - queuedAt > MAX_PROMPT_SEND_DELAY_MS;
    await uploadAttachments(context, request.id);
    return postSend(context.http, {
      ...request,
      lastSeenEmailId: isDelayed ? lastSeenEmailId : null,
    });
  },
  getServerChanges: (draft) => ({ drafts: [draft] }),
};

export const discardDraftOperation: Operation<{ draftId: string }, Draft | null> = {
  type: 'discardDraft',
  describe: () => 'Discard a message',
  getEntityKeys: ({ draftId }) => [`draft:${draftId}`],
  getLocalChanges: ({ draftId }) => [
    { resource: 'drafts', id: draftId, type: 'update', fields: { status: 'discarded' } },
  ],
  send: ({ http }, { draftId }) => ignoreNotFound(postDiscard(http, draftId)),
  getServerChanges: (draft) => ({ drafts: draft ? [draft] : [] }),
};

export const composeOperations: Operation<unknown>[] = [sendDraftOperation, discardDraftOperation];
