import type { ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import { getTableName } from 'drizzle-orm';

import { listThreadEmails } from '@/database/emails';
import type { Reader, Transaction } from '@/database/localDatabase';
import {
  deleteLocalDraft,
  listSettledDrafts,
  type LocalDraft,
  type SettledDraft,
  updateLocalDraft,
} from '@/database/localDrafts';
import { drafts } from '@/database/schema/compose';
import { removeAttachmentFiles } from '@/sync/draftFiles';
import type { DraftContent } from '@/types/compose';
import { isReply } from '@/utils/compose/draftContent';
import { getFirstName } from '@/utils/text';

import { localApi } from './baseApi';
import { mailApi } from './mailApi';
import { showToast } from './toasts';
import type { AppDispatch, AppThunk, RootState, StoreExtra } from './types';
import { showUndoToast } from './undoToast';

interface SendOutcome extends SettledDraft {
  completableEmailIds: string[];
}

function isFinished({ status }: SettledDraft): boolean {
  return status === 'sent' || status === 'discarded';
}

/** The messages that the reply answered, unless the user has marked them done since. */
async function listCompletableEmailIds(reader: Reader, { content, answeredEmailIds }: LocalDraft) {
  const emails = content.threadId ? await listThreadEmails(reader, content.threadId) : [];
  return emails
    .filter(({ id, handled }) => !handled && answeredEmailIds.includes(id))
    .map(({ id }) => id);
}

/** Reading and clearing in one transaction reports each outcome once. */
async function takeSendOutcomes(transaction: Transaction): Promise<SendOutcome[]> {
  const outcomes: SendOutcome[] = [];
  for (const settledDraft of await listSettledDrafts(transaction)) {
    const { localDraft } = settledDraft;
    if (isFinished(settledDraft)) await deleteLocalDraft(transaction, localDraft.id);
    else await updateLocalDraft(transaction, localDraft.id, { awaitedAttempt: null });
    const completableEmailIds = await listCompletableEmailIds(transaction, localDraft);
    outcomes.push({ ...settledDraft, completableEmailIds });
  }
  return outcomes;
}

/** Names the recipient, because the user may be reading another thread by now. */
function describeSentMessage(content: DraftContent): string {
  const result = isReply(content) ? 'Reply sent' : 'Message sent';
  const [recipient] = content.recipients.to;
  return recipient?.name ? `${result} to ${getFirstName(recipient.name)}` : result;
}

function markEmailsDone(emailIds: string[]): AppThunk {
  return (dispatch) => {
    const update = { emailIds, fields: { handled: true }, isUndoable: true };
    void dispatch(mailApi.endpoints.updateEmails.initiate(update, { track: false })).then(
      ({ data: writeId }) => {
        if (writeId !== undefined) dispatch(showUndoToast('Marked done', writeId));
      },
    );
  };
}

function announceOutcome({ localDraft, status, completableEmailIds }: SendOutcome): AppThunk {
  return (dispatch) => {
    if (status === 'sent') {
      const onPress = () => dispatch(markEmailsDone(completableEmailIds));
      dispatch(
        showToast({
          message: describeSentMessage(localDraft.content),
          action: completableEmailIds.length > 0 ? { label: 'Mark done', onPress } : undefined,
        }),
      );
    } else if (status === 'held') {
      dispatch(showToast({ message: 'Your reply is held in the Outbox', tone: 'info' }));
    } else if (status === 'failed') {
      dispatch(showToast({ message: 'Not sent. It’s in your Outbox.', tone: 'error' }));
    }
  };
}

function hasToastAction({ toast }: RootState): boolean {
  return toast.current?.actionLabel !== undefined;
}

/** Tells the user how each send ended, and deletes the device's copy of a finished draft. */
export function listenForSendOutcomes(
  listeners: ListenerMiddlewareInstance<RootState, AppDispatch>,
  extra: StoreExtra,
): void {
  listeners.startListening({
    actionCreator: localApi.util.invalidateTags,
    async effect({ payload: tags }, { condition, dispatch, getState }) {
      const { session, platform } = extra;
      const hasDraftChanged = tags.some(
        (tag) => typeof tag === 'object' && tag?.id === getTableName(drafts),
      );
      if (!session || !hasDraftChanged) return;

      for (const outcome of await session.database.write(takeSendOutcomes)) {
        if (isFinished(outcome)) {
          await removeAttachmentFiles(platform.files, outcome.localDraft.content.attachments);
        }
        // Replacing a toast would take its Undo away.
        while (hasToastAction(getState())) {
          await condition((_action, state) => !hasToastAction(state));
        }
        if (extra.session === session) dispatch(announceOutcome(outcome));
      }
    },
  });
}
