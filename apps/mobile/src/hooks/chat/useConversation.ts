import { useCallback, useEffect, useRef, useState } from 'react';

import { usePageLimit } from '@/hooks/usePageLimit';
import {
  chatApi,
  useGetConversationQuery,
  useListExchangesQuery,
  useSendMessageMutation,
} from '@/store/chatApi';

const PAGE_SIZE = 15;

export interface ConversationOptions {
  conversationId: string;
  /** The conversation did not exist when the screen opened. */
  isNew: boolean;
  initialPrompt?: string;
  eventId?: string;
}

export function usePrefetchConversation(): (conversationId: string) => void {
  const prefetchExchanges = chatApi.usePrefetch('listExchanges');
  const prefetchConversation = chatApi.usePrefetch('getConversation');

  return (conversationId) => {
    prefetchExchanges({ conversationId, limit: PAGE_SIZE });
    prefetchConversation(conversationId);
  };
}

export function useConversation({
  conversationId,
  isNew,
  initialPrompt,
  eventId,
}: ConversationOptions) {
  const { limit, addPage } = usePageLimit(PAGE_SIZE, conversationId);
  const { data: conversation } = useGetConversationQuery(conversationId);
  const { data: exchanges, isError, refetch } = useListExchangesQuery({ conversationId, limit });
  const [queueMessage, { isError: hasSendFailed }] = useSendMessageMutation();
  const hasSentInitialPrompt = useRef(false);
  const [hasStarted, setHasStarted] = useState(!isNew);
  if (conversation && !hasStarted) setHasStarted(true);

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
    /** The user has yet to write the first message. */
    isBlank: !hasStarted && (!initialPrompt || hasSendFailed),
    isDeleted: hasStarted && conversation === null,
    hasFailed: isError,
    reload: () => void refetch(),
    loadEarlier: () => {
      if (exchanges?.length === limit) addPage();
    },
    sendMessage,
  };
}
