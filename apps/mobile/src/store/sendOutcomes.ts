import type { ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import { getTableName } from 'drizzle-orm';

import type { Transaction } from '@/database/localDatabase';
import {
  deleteLocalDraft,
  listSettledDrafts,
  type SettledDraft,
  updateLocalDraft,
} from '@/database/localDrafts';
import { drafts } from '@/database/schema/compose';
import { removeAttachmentFiles } from '@/sync/draftFiles';
import { isReply } from '@/utils/compose/draftContent';

import { localApi } from './baseApi';
import { mailApi } from './mailApi';
import { showToast } from './toasts';
import type { AppDispatch, AppThunk, RootState, StoreExtra } from './types';

function isFinished({ status }: SettledDraft): boolean {
  return status === 'sent' || status === 'discarded';
}

/** Reading and clearing in one transaction reports each outcome once. */
async function takeSettledDrafts(transaction: Transaction): Promise<SettledDraft[]> {
  const settledDrafts = await listSettledDrafts(transaction);
  for (const settledDraft of settledDrafts) {
    const { id } = settledDraft.localDraft;
    if (isFinished(settledDraft)) await deleteLocalDraft(transaction, id);
    else await updateLocalDraft(transaction, id, { awaitedAttempt: null });
  }
  return settledDrafts;
}

function markEmailsDone(emailIds: string[]): AppThunk {
  return (dispatch) => {
    const update = { emailIds, fields: { handled: true }, isUndoable: false };
    void dispatch(mailApi.endpoints.updateEmails.initiate(update, { track: false }));
    dispatch(showToast({ message: 'Marked done' }));
  };
}

function announceOutcome({ localDraft, status }: SettledDraft): AppThunk {
  return (dispatch) => {
    const { content, answeredEmailIds } = localDraft;
    if (status === 'sent') {
      const onPress = () => dispatch(markEmailsDone(answeredEmailIds));
      dispatch(
        showToast({
          message: isReply(content) ? 'Reply sent' : 'Message sent',
          action: answeredEmailIds.length > 0 ? { label: 'Mark done', onPress } : undefined,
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

      for (const settledDraft of await session.database.write(takeSettledDrafts)) {
        if (isFinished(settledDraft)) {
          await removeAttachmentFiles(platform.files, settledDraft.localDraft.content.attachments);
        }
        // Replacing a toast would take its Undo away.
        while (hasToastAction(getState())) {
          await condition((_action, state) => !hasToastAction(state));
        }
        if (extra.session === session) dispatch(announceOutcome(settledDraft));
      }
    },
  });
}
