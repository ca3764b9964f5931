import { useCallback, useEffect, useRef, useState } from 'react';

import {
  useGetConversationQuery,
  useListExchangesQuery,
  useSendMessageMutation,
} from '@/store/chatApi';

const PAGE_SIZE = 15;

interface ConversationOptions {
  conversationId: string;
  initialPrompt?: string;
  eventId?: string;
}

export function useConversation({ conversationId, initialPrompt, eventId }: ConversationOptions) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: conversation } = useGetConversationQuery(conversationId);
  const { data: exchanges, isError, refetch } = useListExchangesQuery({ conversationId, limit });
  const [queueMessage] = useSendMessageMutation();
  const hasSentInitialPrompt = useRef(false);

  /** Resolves to false if the message could not be stored on the device. */
  const sendMessage = useCallback(
    async (content: string) => {
      const { error } = await queueMessage({ conversationId, content, eventId });
      return error === undefined;
    },
    [conversationId, eventId, queueMessage],
  );

  useEffect(() => {
    if (!initialPrompt || hasSentInitialPrompt.current) return;
    hasSentInitialPrompt.current = true;
    void sendMessage(initialPrompt);
  }, [initialPrompt, sendMessage]);

  return {
    /** Null before the first message and after a deletion; undefined while loading. */
    conversation,
    exchanges,
    hasFailed: isError,
    reload: () => void refetch(),
    loadEarlier: () => {
      if (exchanges?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    sendMessage,
  };
}
