import type { ChatMessage } from './feed';

export type Citation = ChatMessage['citations'][number];
export type Proposal = ChatMessage['proposals'][number];
export type ReplyActivity = ChatMessage['activities'][number];

/** Identifies a reply by the user's message, whose id is known before the server answers. */
export interface ReplyKey {
  conversationId: string;
  messageId: string;
}

export interface NewMessage {
  conversationId: string;
  content: string;
  /** The meeting that the conversation prepares for. */
  eventId?: string;
}

/** `delayed` has failed and will be retried; `blocked` waits behind a delayed or rejected message. */
export type MessageWriteStatus = 'pending' | 'delayed' | 'blocked' | 'rejected';

/** A message of the user with its reply. */
export interface Exchange {
  id: string;
  message: ChatMessage;
  /** The number of the latest attempt, which Retry increments. */
  attempt: number;
  /** Null until the server has started `attempt`. */
  reply: ChatMessage | null;
  /** The outbox write that requests `attempt`, until the server has acknowledged it. */
  write: { id: number; status: MessageWriteStatus } | null;
}

export interface ConversationListItem {
  id: string;
  title: string;
  updatedAt: number;
  /** The newest message, or in a search the newest that matches. */
  previewMarkdown: string;
}

/** What "Your day" reads from the mail cache. */
export interface OpenMail {
  needsActionCount: number;
  dueTimes: string[];
  longestWait: { name: string; sentAt: string } | null;
}
