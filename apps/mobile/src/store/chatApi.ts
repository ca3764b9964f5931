import { getConversation, listConversations } from '@/database/conversations';
import { getDraft } from '@/database/drafts';
import { summarizeOpenMail } from '@/database/openMail';
import { conversations, messages } from '@/database/schema/assistant';
import { drafts } from '@/database/schema/compose';
import { threads } from '@/database/schema/mail';
import { outbox } from '@/database/schema/sync';
import {
  listExchanges,
  type ProposalAcceptance,
  queueMessage,
  queueProposalAcceptance,
  queueRetry,
} from '@/sync/exchanges';
import {
  type ConversationTitle,
  deleteConversationOperation,
  renameConversationOperation,
} from '@/sync/operations/chat';
import { enqueueWrite } from '@/sync/outbox';
import type { Exchange, NewMessage, OpenMail } from '@/types/chat';

import { createLocalQuery, localApi, withTransaction } from './baseApi';
import { UNDO_WINDOW_MS } from './toasts';

export const chatApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listConversations: build.query(createLocalQuery([conversations, messages], listConversations)),
    getConversation: build.query(createLocalQuery([conversations], getConversation)),
    listExchanges: build.query(createLocalQuery([messages, outbox], listExchanges)),
    getProposedDraft: build.query(createLocalQuery([drafts], getDraft)),
    getOpenMail: build.query<OpenMail, void>(createLocalQuery([threads], summarizeOpenMail)),

    sendMessage: build.mutation<void, NewMessage>({ queryFn: withTransaction(queueMessage) }),
    retryReply: build.mutation<void, Exchange>({ queryFn: withTransaction(queueRetry) }),
    acceptProposal: build.mutation<number | null, ProposalAcceptance>({
      queryFn: withTransaction(queueProposalAcceptance),
    }),
    renameConversation: build.mutation<number, ConversationTitle>({
      queryFn: withTransaction((transaction, conversation) =>
        enqueueWrite(transaction, renameConversationOperation, conversation),
      ),
    }),
    deleteConversation: build.mutation<number, ConversationTitle>({
      queryFn: withTransaction((transaction, conversation) =>
        enqueueWrite(transaction, deleteConversationOperation, conversation, {
          undoWindowMs: UNDO_WINDOW_MS,
        }),
      ),
    }),
  }),
});

export const {
  useListConversationsQuery,
  useGetConversationQuery,
  useListExchangesQuery,
  useGetProposedDraftQuery,
  useGetOpenMailQuery,
  useSendMessageMutation,
  useRetryReplyMutation,
  useAcceptProposalMutation,
  useRenameConversationMutation,
  useDeleteConversationMutation,
} = chatApi;
