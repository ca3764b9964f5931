import { useRetryReplyMutation } from '@/store/chatApi';
import type { Exchange } from '@/types/chat';

export function useRetryReply(exchange: Exchange): () => void {
  const [queueRetry] = useRetryReplyMutation();
  return () => void queueRetry(exchange);
}
