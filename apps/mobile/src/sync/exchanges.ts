import { randomUUID } from 'expo-crypto';

import { getConversation } from '@/database/conversations';
import type { Reader, Transaction } from '@/database/localDatabase';
import { getMessage, listRepliesSince, listUserMessages } from '@/database/messages';
import type { OutboxWrite } from '@/database/outbox';
import { getProfile } from '@/database/profiles';
import type { Exchange, NewMessage } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';

import { type SendMessagePayload, sendMessageOperation } from './operations/chat';
import { acceptProposalOperation } from './operations/proposals';
import { enqueueWrite, listWrites, retryRejectedWrite } from './outbox';

function summarizeWrite({ id, rejectionCode, retryAt }: OutboxWrite): Exchange['write'] {
  if (rejectionCode !== null) return { id, status: 'rejected' };
  return { id, status: retryAt > 0 ? 'delayed' : 'pending' };
}

function buildExchange(
  message: ChatMessage,
  reply: ChatMessage | undefined,
  write: OutboxWrite<SendMessagePayload> | undefined,
): Exchange {
  const attempt = Math.max(reply?.attempt ?? 1, write?.payload.attempt ?? 1);
  return {
    id: message.id,
    message,
    attempt,
    reply: reply?.attempt === attempt ? reply : null,
    write: write ? summarizeWrite(write) : null,
  };
}

/** The newest `limit` exchanges, oldest first. */
export async function listExchanges(
  reader: Reader,
  { conversationId, limit }: { conversationId: string; limit: number },
): Promise<Exchange[]> {
  // Read first: an acknowledgement between the reads then shows its reply, not an earlier attempt.
  const writes = await listWrites(reader, sendMessageOperation);
  const userMessages = await listUserMessages(reader, conversationId, limit);
  const replies = userMessages[0] ? await listRepliesSince(reader, userMessages[0]) : [];

  const writesByMessageId = new Map(writes.map((write) => [write.payload.id, write]));
  const repliesByMessageId = new Map(replies.map((reply) => [reply.replyToId, reply]));
  return userMessages.map((message) =>
    buildExchange(message, repliesByMessageId.get(message.id), writesByMessageId.get(message.id)),
  );
}

export async function queueMessage(transaction: Transaction, message: NewMessage): Promise<number> {
  const conversation = await getConversation(transaction, message.conversationId);
  const profile = await getProfile(transaction);
  // A device whose clock is behind must still list the message last.
  const earliestTime = conversation ? Date.parse(conversation.updatedAt) + 1 : 0;

  return enqueueWrite(transaction, sendMessageOperation, {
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
