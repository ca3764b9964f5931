import { useIsOnline } from '@/hooks/useSyncStatus';
import { useToast } from '@/hooks/useToast';
import { useStopReplyMutation } from '@/store/chatServerApi';
import type { Exchange } from '@/types/chat';
import { isAwaitingReply } from '@/utils/chat/exchanges';

/** Returns a function that stops the reply in progress, or undefined if there is none to stop. */
export function useStopReply(exchanges: Exchange[] = []): (() => void) | undefined {
  const isOnline = useIsOnline();
  const [requestStop] = useStopReplyMutation();
  const { showToast } = useToast();

  async function stopReply({ message, attempt }: Exchange) {
    const { data: isStopped } = await requestStop({
      conversationId: message.conversationId,
      messageId: message.id,
      attempt,
    });
    if (!isStopped) showToast({ message: 'Couldn’t stop the reply. Try again.', tone: 'error' });
  }

  const exchange = exchanges.find(isAwaitingReply);
  return exchange && isOnline ? () => void stopReply(exchange) : undefined;
}
