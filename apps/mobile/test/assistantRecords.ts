import type { Schemas } from '@/types/api';
import type { ChatMessage, Memory } from '@/types/feed';
import type { ReplyDeltaEvent } from '@/types/socket';

import type { FakeRequest, FakeResponse } from './fakeServer';
import { buildConversation } from './records';

export const SEND_ROUTE = /^POST \/chats\/[^/]+\/messages$/;

export function buildMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'message-1',
    version: 1,
    conversationId: 'conversation-1',
    role: 'user',
    content: 'What needs me?',
    status: 'sent',
    createdAt: '2026-01-12T09:00:00.000Z',
    replyToId: null,
    attempt: 1,
    isStopped: false,
    errorCode: null,
    memoryIdsUsed: [],
    activities: [],
    citations: [],
    proposals: [],
    ...fields,
  };
}

export function buildReply(fields: Partial<ChatMessage> = {}): ChatMessage {
  return buildMessage({
    id: 'reply-1',
    role: 'assistant',
    content: 'Approve the budget.',
    createdAt: '2026-01-12T09:00:00.001Z',
    replyToId: 'message-1',
    ...fields,
  });
}

export function buildDelta(fields: Partial<ReplyDeltaEvent> = {}): ReplyDeltaEvent {
  return {
    type: 'reply_delta',
    conversationId: 'conversation-1',
    messageId: 'reply-1',
    replyToId: 'message-1',
    attempt: 1,
    offset: 0,
    text: '',
    activities: [],
    ...fields,
  };
}

export function buildMemory(fields: Partial<Memory> = {}): Memory {
  return {
    id: 'memory-1',
    version: 1,
    fact: 'Manages the Lisbon rollout',
    quotation: null,
    sourceConversationId: null,
    createdAt: '2026-01-12T09:00:00Z',
    updatedAt: '2026-01-12T09:00:00Z',
    ...fields,
  };
}

/** A responder for `SEND_ROUTE` whose reply is "Noted.". */
export function answerMessage({ route, body }: FakeRequest): FakeResponse {
  const [, , conversationId = ''] = route.split('/');
  const { id, content, createdAt, attempt } = body as Required<Schemas['MessageCreate']>;
  const fields = { version: 100, conversationId, createdAt: String(createdAt) };
  const data: Schemas['ExchangePublic'] = {
    conversation: buildConversation({ id: conversationId, version: 100, title: content }),
    message: buildMessage({ ...fields, id, content }),
    reply: buildReply({
      ...fields,
      id: id.replace(/^(message-)?/, 'reply-'),
      replyToId: id,
      attempt,
      content: 'Noted.',
    }),
    memoryIdsUsed: [],
    title: content,
  };
  return { data };
}
