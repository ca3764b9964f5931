import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/api';
import type { ReplyKey } from '@/types/chat';
import type { ChatMessage, Conversation } from '@/types/feed';

/** The response to a message arrives only once the whole reply has been written. */
const REPLY_TIMEOUT_MS = 200_000;

function buildReplyPath({ conversationId, messageId }: ReplyKey): string {
  return `/chats/${conversationId}/messages/${messageId}/reply`;
}

export async function postMessage(
  http: AxiosInstance,
  conversationId: string,
  message: Schemas['MessageCreate'],
): Promise<Schemas['ExchangePublic']> {
  const response = await http.post<Schemas['ExchangePublic']>(
    `/chats/${conversationId}/messages`,
    message,
    { timeout: REPLY_TIMEOUT_MS },
  );
  return response.data;
}

export async function fetchReply(http: AxiosInstance, key: ReplyKey): Promise<ChatMessage> {
  const response = await http.get<ChatMessage>(buildReplyPath(key));
  return response.data;
}

export async function stopReply(
  http: AxiosInstance,
  key: ReplyKey,
  attempt: number,
): Promise<ChatMessage> {
  const response = await http.post<ChatMessage>(`${buildReplyPath(key)}/stop`, { attempt });
  return response.data;
}

export async function acceptProposal(
  http: AxiosInstance,
  key: ReplyKey,
  proposalId: string,
): Promise<ChatMessage> {
  const response = await http.post<ChatMessage>(
    `${buildReplyPath(key)}/proposals/${proposalId}/accept`,
  );
  return response.data;
}

export async function patchConversation(
  http: AxiosInstance,
  conversationId: string,
  title: string,
): Promise<Conversation> {
  const response = await http.patch<Conversation>(`/chats/${conversationId}`, { title });
  return response.data;
}

export async function deleteConversation(
  http: AxiosInstance,
  conversationId: string,
): Promise<void> {
  await http.delete(`/chats/${conversationId}`);
}
