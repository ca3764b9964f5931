import { randomUUID } from 'expo-crypto';

import { getConversation } from '@/database/conversations';
import type { Reader, Transaction } from '@/database/localDatabase';
import { getMessage, listRepliesSince, listUserMessages } from '@/database/messages';
import type { OutboxWrite } from '@/database/outbox';
import { getProfile } from '@/database/profiles';
import type { Exchange, MessageWriteStatus, NewMessage } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';

import { type SendMessagePayload, sendMessageOperation } from './operations/chat';
import { acceptProposalOperation } from './operations/proposals';
import { enqueueWrite, listWrites, retryRejectedWrite } from './outbox';

type MessageWrite = OutboxWrite<SendMessagePayload>;

/** Oldest first, which is the order in which they are sent. */
async function listMessageWrites(reader: Reader, conversationId: string): Promise<MessageWrite[]> {
  const writes = await listWrites(reader, sendMessageOperation);
  return writes.filter(({ payload }) => payload.conversationId === conversationId);
}

function getWriteStatus(write: MessageWrite, writes: MessageWrite[]): MessageWriteStatus {
  if (write.rejectionCode !== null) return 'rejected';
  const failedWrite = writes.find(({ rejectionCode, retryAt }) => rejectionCode || retryAt > 0);
  if (!failedWrite) return 'pending';
  return failedWrite === write ? 'delayed' : 'blocked';
}

function buildExchange(
  message: ChatMessage,
  reply: ChatMessage | undefined,
  writes: MessageWrite[],
): Exchange {
  const write = writes.findLast(({ payload }) => payload.id === message.id);
  const attempt = Math.max(reply?.attempt ?? 1, write?.payload.attempt ?? 1);
  return {
    id: message.id,
    message,
    attempt,
    reply: reply?.attempt === attempt ? reply : null,
    write: write ? { id: write.id, status: getWriteStatus(write, writes) } : null,
  };
}

/** The newest `limit` exchanges, oldest first. */
export async function listExchanges(
  reader: Reader,
  { conversationId, limit }: { conversationId: string; limit: number },
): Promise<Exchange[]> {
  // Read first: an acknowledgement between the reads then shows its reply, not an earlier attempt.
  const writes = await listMessageWrites(reader, conversationId);
  const userMessages = await listUserMessages(reader, conversationId, limit);
  const replies = userMessages[0] ? await listRepliesSince(reader, userMessages[0]) : [];

  const repliesByMessageId = new Map(replies.map((reply) => [reply.replyToId, reply]));
  return userMessages.map((message) =>
    buildExchange(message, repliesByMessageId.get(message.id), writes),
  );
}

export async function queueMessage(transaction: Transaction, message: NewMessage): Promise<void> {
  // A prompt stays on screen until its message is stored, so a double tap arrives here twice.
  const writes = await listMessageWrites(transaction, message.conversationId);
  if (writes.at(-1)?.payload.content === message.content) return;

  const conversation = await getConversation(transaction, message.conversationId);
  const profile = await getProfile(transaction);
  // A device whose clock is behind must still list the message last.
  const earliestTime = conversation ? Date.parse(conversation.updatedAt) + 1 : 0;

  await enqueueWrite(transaction, sendMessageOperation, {
    ...message,
    id: randomUUID(),
    createdAt: new Date(Math.max(Date.now(), earliestTime)).toISOString(),
    attempt: 1,
    isMemoryPaused: profile?.memoryEnabled === false,
  });
}

/** A second tap repeats the same attempt, for which the server generates only once. */
export async function queueRetry(
  transaction: Transaction,
  { message, attempt, write }: Exchange,
): Promise<void> {
  if (write?.status === 'rejected') return retryRejectedWrite(transaction, write.id);
  const { conversationId, id, content, createdAt } = message;
  await enqueueWrite(transaction, sendMessageOperation, {
    conversationId,
    id,
    content,
    createdAt,
    attempt: attempt + 1,
  });
}

export interface ProposalAcceptance {
  replyId: string;
  proposalId: string;
  undoWindowMs: number;
}

/** Returns the id of the write, or null if the proposal has been accepted already. */
export async function queueProposalAcceptance(
  transaction: Transaction,
  { replyId, proposalId, undoWindowMs }: ProposalAcceptance,
): Promise<number | null> {
  const reply = await getMessage(transaction, replyId);
  const proposal = reply?.proposals.find(({ id }) => id === proposalId);
  if (!reply?.replyToId || !proposal || proposal.acceptedAt) return null;

  const key = { conversationId: reply.conversationId, messageId: reply.replyToId };
  const proposals = reply.proposals.map((other) =>
    other === proposal ? { ...proposal, acceptedAt: new Date().toISOString() } : other,
  );
  return enqueueWrite(
    transaction,
    acceptProposalOperation,
    { key, replyId, proposal, proposals },
    { undoWindowMs },
  );
}
