import { ignoreNotFound } from '@/services/apiError';
import { acceptProposal } from '@/services/chatService';
import type { Proposal, ReplyKey } from '@/types/chat';
import type { ServerChanges } from '@/types/feed';
import type { EmailUpdate } from '@/types/mail';

import type { Operation } from '../operation';
import { updateEmailsOperation } from './mail';

interface AcceptProposalPayload {
  key: ReplyKey;
  replyId: string;
  proposal: Proposal;
  /** All proposals of the reply, with `proposal` marked as accepted. */
  proposals: Proposal[];
}

function getEmailUpdate(proposal: Proposal): EmailUpdate {
  switch (proposal.type) {
    case 'mark_done':
      return { emailIds: proposal.emailIds, fields: { handled: true } };
    case 'snooze':
      return { emailIds: proposal.emailIds, fields: { snoozedUntil: proposal.snoozedUntil } };
    default:
      return { emailIds: [], fields: {} };
  }
}

/** One write changes the mail and the card, so that Undo reverts both. */
export const acceptProposalOperation: Operation<AcceptProposalPayload, ServerChanges> = {
  type: 'acceptProposal',
  describe: ({ proposal }) => proposal.title,
  getEntityKeys: ({ proposal }) => [
    `proposal:${proposal.id}`,
    ...updateEmailsOperation.getEntityKeys(getEmailUpdate(proposal)),
  ],
  getLocalChanges: ({ replyId, proposal, proposals }) => [
    { resource: 'messages', id: replyId, type: 'update', fields: { proposals } },
    ...updateEmailsOperation.getLocalChanges(getEmailUpdate(proposal)),
  ],
  async send(context, { key, proposal }) {
    const emails = await updateEmailsOperation.send(context, getEmailUpdate(proposal));
    const reply = await ignoreNotFound(acceptProposal(context.http, key, proposal.id));
    return { emails, messages: reply ? [reply] : [] };
  },
  getServerChanges: (changes) => changes,
};
