import { skipToken } from '@reduxjs/toolkit/query';

import { useAppSelector } from '@/hooks/useAppStore';
import { useRefetchReplyQuery } from '@/store/chatServerApi';
import { selectReplyStream } from '@/store/replyStreamsSlice';
import type { Exchange } from '@/types/chat';

/** The text so far of a reply in progress. Only the caller renders again for a delta. */
export function useReplyStream({ message, attempt, reply }: Exchange) {
  const stream = useAppSelector((state) => selectReplyStream(state, message.id, attempt));
  const gapOffset = stream?.bufferedDeltas[0]?.offset;
  useRefetchReplyQuery(
    gapOffset === undefined
      ? skipToken
      : { conversationId: message.conversationId, messageId: message.id, attempt, gapOffset },
  );

  const storedContent = reply?.content ?? '';
  return {
    content: stream?.content || storedContent,
    activities: stream?.activities ?? reply?.activities ?? [],
  };
}
