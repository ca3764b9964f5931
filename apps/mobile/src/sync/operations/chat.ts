import { setStoredValue } from '@/database/storedValues';
import { ignoreNotFound } from '@/services/apiError';
import { deleteConversation, patchConversation, postMessage } from '@/services/chatService';
import type { Schemas } from '@/types/api';
import type { ChatMessage, Conversation, LocalChange } from '@/types/feed';
import { getComposerTextEntry } from '@/utils/chat/composerText';
import { buildTitle } from '@/utils/chat/titles';

import type { Operation } from '../operation';

export type ConversationTitle = Pick<Conversation, 'id' | 'title'>;

export interface SendMessagePayload {
  conversationId: string;
  id: string;
  content: string;
  createdAt: string;
  attempt: number;
  eventId?: string;
  isMemoryPaused?: boolean;
}

function listNewMessageChanges(payload: SendMessagePayload): LocalChange[] {
  const { conversationId, id, content, createdAt } = payload;
  const conversation: Conversation = {
    id: conversationId,
    version: 0,
    title: buildTitle(content),
    createdAt,
    updatedAt: createdAt,
  };
  const message: ChatMessage = {
    id,
    version: 0,
    conversationId,
    role: 'user',
    content,
    status: 'sending',
    createdAt,
    replyToId: null,
    attempt: 1,
    isStopped: false,
    errorCode: null,
    memoryIdsUsed: [],
    activities: [],
    citations: [],
    proposals: [],
  };
  return [
    { resource: 'conversations', id: conversationId, type: 'insert', record: conversation },
    {
      resource: 'conversations',
      id: conversationId,
      type: 'update',
      fields: { updatedAt: createdAt },
    },
    { resource: 'messages', id, type: 'insert', record: message },
  ];
}

/** The response is null if the conversation has been deleted since the message arrived. */
export const sendMessageOperation: Operation<SendMessagePayload, Schemas['ExchangePublic'] | null> =
  {
    type: 'sendMessage',
    describe: ({ content }) => `Send “${buildTitle(content)}”`,
    getEntityKeys: ({ conversationId }) => [`conversation:${conversationId}`],
    getLocalChanges: (payload) => (payload.attempt === 1 ? listNewMessageChanges(payload) : []),
    send: ({ http }, { conversationId, ...message }) =>
      ignoreNotFound(postMessage(http, conversationId, message)),
    getServerChanges: (exchange) =>
      exchange
        ? { conversations: [exchange.conversation], messages: [exchange.message, exchange.reply] }
        : {},
  };

export const renameConversationOperation: Operation<ConversationTitle, Conversation | null> = {
  type: 'renameConversation',
  describe: ({ title }) => `Rename a conversation to “${title}”`,
  getEntityKeys: ({ id }) => [`conversation:${id}`],
  getLocalChanges: ({ id, title }) => [
    { resource: 'conversations', id, type: 'update', fields: { title } },
  ],
  send: ({ http }, { id, title }) => ignoreNotFound(patchConversation(http, id, title)),
  getServerChanges: (conversation) => ({ conversations: conversation ? [conversation] : [] }),
};

export const deleteConversationOperation: Operation<ConversationTitle> = {
  type: 'deleteConversation',
  describe: ({ title }) => `Delete conversation “${title}”`,
  getEntityKeys: ({ id }) => [`conversation:${id}`],
  getLocalChanges: ({ id }) => [{ resource: 'conversations', id, type: 'delete' }],
  send: ({ http }, { id }) => ignoreNotFound(deleteConversation(http, id)),
  handleAcknowledgement: (transaction, { id }) =>
    setStoredValue(transaction, getComposerTextEntry(id), ''),
};
