import type { Exchange } from '@/types/chat';

/** Whether the server is writing the reply, or is about to. */
export function isAwaitingReply({ reply, write }: Exchange): boolean {
  return reply ? reply.status === 'sending' : write?.status === 'pending';
}
