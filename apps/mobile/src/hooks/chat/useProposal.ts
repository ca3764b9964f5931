import { skipToken } from '@reduxjs/toolkit/query';
import { isPast } from 'date-fns';

import { useSaveAsNote } from '@/hooks/notes/useSaveAsNote';
import { useToast } from '@/hooks/useToast';
import { useRootNavigation } from '@/navigation/navigators';
import { useAcceptProposalMutation, useGetProposedDraftQuery } from '@/store/chatApi';
import { UNDO_WINDOW_MS } from '@/store/toasts';
import type { Proposal } from '@/types/chat';
import type { ChatMessage, Draft } from '@/types/feed';

export type ProposalStatus = 'open' | 'sending' | 'completed' | 'expired';

/** Opening a proposed mail decides nothing, so its card follows the draft and not `acceptedAt`. */
function getStatus(proposal: Proposal, draft: Draft | null | undefined): ProposalStatus {
  if (draft?.status === 'sending' || draft?.status === 'unconfirmed') return 'sending';
  if (draft?.status === 'sent' || proposal.acceptedAt) return 'completed';
  return proposal.type === 'snooze' && isPast(proposal.snoozedUntil) ? 'expired' : 'open';
}

/** The proposal's id becomes that of its draft or note, so a second tap or device adds nothing. */
export function useProposal(reply: ChatMessage, proposal: Proposal) {
  const navigation = useRootNavigation();
  const saveAsNote = useSaveAsNote();
  const { showUndoToast } = useToast();
  const [queueAcceptance] = useAcceptProposalMutation();
  const isMail = proposal.type === 'reply' || proposal.type === 'email';
  const { currentData: draft } = useGetProposedDraftQuery(isMail ? proposal.id : skipToken);

  async function accept(undoMessage?: string): Promise<void> {
    const { data: writeId } = await queueAcceptance({
      replyId: reply.id,
      proposalId: proposal.id,
      undoWindowMs: undoMessage ? UNDO_WINDOW_MS : 0,
    });
    if (writeId && undoMessage) showUndoToast(undoMessage, writeId);
  }

  async function runProposal(): Promise<void> {
    switch (proposal.type) {
      case 'reply': {
        const { id: draftId, emailId, bodyHtml } = proposal;
        const prefill = { bodyHtml };
        return navigation.navigate('Compose', { draftId, mode: 'reply', emailId, prefill });
      }
      case 'email': {
        const { id: draftId, to, subject, bodyHtml } = proposal;
        return navigation.navigate('Compose', { draftId, prefill: { to, subject, bodyHtml } });
      }
      case 'note': {
        const { id, noteTitle: title, bodyHtml } = proposal;
        const { conversationId } = reply;
        if (await saveAsNote({ id, title, bodyHtml, conversationId })) await accept();
        return;
      }
      case 'mark_done':
        return accept('Marked done');
      case 'snooze':
        return accept('Snoozed');
    }
  }

  return { status: getStatus(proposal, draft), runProposal: () => void runProposal() };
}
