import { useState } from 'react';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { Exchange } from '@/types/chat';
import { isAwaitingReply } from '@/utils/chat/exchanges';

/** Announces a reply that completes while the screen is open. A failure's banner announces itself. */
export function useReplyAnnouncement(exchanges: Exchange[] = []): void {
  const [awaitedId, setAwaitedId] = useState<string>();
  const pendingId = exchanges.find(isAwaitingReply)?.id;
  if (pendingId && pendingId !== awaitedId) setAwaitedId(pendingId);

  const reply = exchanges.find(({ id }) => id === awaitedId)?.reply;
  const isComplete = reply?.status === 'sent' && !reply.isStopped;
  useVoiceOverAnnouncement(isComplete ? 'Your assistant has replied.' : undefined);
}
