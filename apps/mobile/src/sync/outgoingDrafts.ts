import { sumBy } from 'es-toolkit';

import { getDraft, listUnsentDrafts } from '@/database/drafts';
import { getEmail, listThreadEmails } from '@/database/emails';
import type { Reader, Transaction } from '@/database/localDatabase';
import {
  deleteLocalDraft,
  getLocalDraft,
  type LocalDraft,
  saveLocalDraft,
  updateLocalDraft,
} from '@/database/localDrafts';
import type { OutboxWrite } from '@/database/outbox';
import type { DraftContent, OutgoingDraft } from '@/types/compose';
import type { Draft } from '@/types/feed';
import { convertDraftToContent, isReply } from '@/utils/compose/draftContent';
import { buildSendRequest } from '@/utils/compose/requests';
import { isOpenEmail } from '@/utils/mail/threads';

import { discardDraftOperation, sendDraftOperation, type SendPayload } from './operations/compose';
import { cancelWrite, discardRejectedWrite, enqueueWrite, listWrites } from './outbox';

type SendWrite = OutboxWrite<SendPayload>;

export interface SendOptions {
  content: DraftContent;
  isOnline: boolean;
  undoWindowMs: number;
}

async function findSendWrite(reader: Reader, draftId: string): Promise<SendWrite | undefined> {
  const writes = await listWrites(reader, sendDraftOperation);
  return writes.find((write) => write.payload.request.id === draftId);
}

/** This device's content if it has any, since that includes edits made after a failed attempt. */
export async function getDraftContent(reader: Reader, draft: Draft): Promise<DraftContent> {
  const localDraft = await getLocalDraft(reader, draft.id);
  if (localDraft) return localDraft.content;
  const originalId = draft.replyToEmailId ?? draft.forwardEmailId;
  return convertDraftToContent(draft, originalId ? await getEmail(reader, originalId) : null);
}

/** Takes back a send that the server cannot have accepted. Returns false if it may have. */
export async function cancelSend(transaction: Transaction, draftId: string): Promise<boolean> {
  const write = await findSendWrite(transaction, draftId);
  if (write?.rejectionCode) await discardRejectedWrite(transaction, write.id);
  else if (write) await cancelWrite(transaction, write.id);
  const draft = await getDraft(transaction, draftId);
  return draft?.status !== 'sending' && draft?.status !== 'sent';
}

/** Queues the draft's next attempt. Returns false if an earlier one is under way or was sent. */
export async function queueSend(
  transaction: Transaction,
  { content, isOnline, undoWindowMs }: SendOptions,
): Promise<boolean> {
  if (!(await cancelSend(transaction, content.id))) return false;
  const attempt = ((await getDraft(transaction, content.id))?.attempt ?? 0) + 1;
  const threadEmails =
    isReply(content) && content.threadId
      ? await listThreadEmails(transaction, content.threadId)
      : [];
  const openEmails = threadEmails.filter(isOpenEmail);

  await saveLocalDraft(transaction, content);
  await updateLocalDraft(transaction, content.id, {
    awaitedAttempt: attempt,
    answeredEmailIds: openEmails.map(({ id }) => id),
    uploadFractions: {},
  });
  const payload = {
    request: buildSendRequest(content, attempt),
    queuedAt: Date.now(),
    wasQueuedOffline: !isOnline,
    lastSeenEmailId: threadEmails.at(-1)?.id ?? null,
  };
  await enqueueWrite(transaction, sendDraftOperation, payload, { undoWindowMs });
  return true;
}

/** Returns false, and changes nothing, if the server may be sending the draft. */
export async function discardDraft(transaction: Transaction, draftId: string): Promise<boolean> {
  if (!(await cancelSend(transaction, draftId))) return false;
  if (await getDraft(transaction, draftId)) {
    await enqueueWrite(transaction, discardDraftOperation, { draftId });
  }
  await deleteLocalDraft(transaction, draftId);
  return true;
}

function getStatus(draft: Draft, write: SendWrite | undefined): OutgoingDraft['status'] {
  if (write?.rejectionCode) return 'failed';
  if (write?.attemptCount === 0) return 'queued';
  const { status } = draft;
  return status === 'failed' || status === 'held' || status === 'unconfirmed' ? status : 'sending';
}

function getUploadFraction({ content, uploadFractions }: LocalDraft): number | null {
  const files = content.attachments.filter(({ source }) => source === 'device');
  if (files.every(({ id }) => uploadFractions[id] === 1)) return null;
  const uploadedBytes = sumBy(files, ({ id, size }) => size * (uploadFractions[id] ?? 0));
  const totalBytes = sumBy(files, ({ size }) => size);
  return uploadedBytes / Math.max(totalBytes, 1);
}

/** Newest first. */
export async function listOutgoingDrafts(reader: Reader): Promise<OutgoingDraft[]> {
  const writes = await listWrites(reader, sendDraftOperation);
  const drafts = await listUnsentDrafts(reader);
  return Promise.all(
    drafts.map(async (draft) => {
      const write = writes.find(({ payload }) => payload.request.id === draft.id);
      const localDraft = await getLocalDraft(reader, draft.id);
      const status = getStatus(draft, write);
      const isUploading = status === 'sending' && write !== undefined && localDraft !== null;
      return {
        id: draft.id,
        status,
        failureCode: write?.rejectionCode ?? draft.failure,
        uploadFraction: isUploading ? getUploadFraction(localDraft) : null,
        content: await getDraftContent(reader, draft),
        updatedAt: draft.updatedAt,
      };
    }),
  );
}
