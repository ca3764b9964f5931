import type { ChatMessage } from './feed';

export interface ReplyDeltaEvent {
  type: 'reply_delta';
  conversationId: string;
  messageId: string;
  replyToId: string;
  attempt: number;
  /** The position of `text` in the reply, in UTF-16 code units. */
  offset: number;
  text: string;
  activities: ChatMessage['activities'];
}

/** OpenAPI does not describe WebSocket frames, so these mirror the server's by hand. */
export type SocketEvent = { type: 'ready' } | { type: 'changes_available' } | ReplyDeltaEvent;
