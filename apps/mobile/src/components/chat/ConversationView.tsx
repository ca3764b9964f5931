import { useRef } from 'react';

import { EmptyState, ErrorState, Screen } from '@/components/common';
import { STARTER_PROMPTS } from '@/constants/assistant';
import { useConversation } from '@/hooks/chat/useConversation';
import { useStopReply } from '@/hooks/chat/useStopReply';
import type { Exchange } from '@/types/chat';

import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ExchangeList, type ExchangeListHandle } from './ExchangeList';
import { StarterPrompts } from './StarterPrompts';

interface ConversationViewProps {
  conversationId: string;
  /** The conversation did not exist when the screen opened. */
  isNew: boolean;
  initialPrompt?: string;
  eventId?: string;
}

/** The starter prompts that have not been asked, once the latest reply is complete. */
function listSuggestions(exchanges: Exchange[] = []): string[] {
  if (exchanges.at(-1)?.reply?.status !== 'sent') return [];
  return STARTER_PROMPTS.map(({ text }) => text).filter((text) =>
    exchanges.every(({ message }) => message.content !== text),
  );
}

export function ConversationView({ isNew, ...options }: ConversationViewProps) {
  const { conversation, exchanges, hasFailed, reload, loadEarlier, sendMessage } =
    useConversation(options);
  const stopReply = useStopReply(exchanges);
  const listRef = useRef<ExchangeListHandle>(null);
  const isBlank = isNew && !conversation && !options.initialPrompt;

  function sendAndScroll(text: string) {
    listRef.current?.scrollToLatest();
    return sendMessage(text);
  }

  function renderContent() {
    if (hasFailed) return <ErrorState onRetry={reload} />;
    if (!isNew && conversation === null) {
      return (
        <EmptyState
          illustration="chat"
          title="This conversation was deleted"
          message="Its notes and memories are still there."
        />
      );
    }
    if (exchanges?.length) {
      return <ExchangeList ref={listRef} exchanges={exchanges} onStartReached={loadEarlier} />;
    }
    if (isBlank) return <StarterPrompts onSelect={(prompt) => void sendMessage(prompt)} />;
    return <ConversationSkeleton />;
  }

  return (
    <Screen
      header={
        <ConversationHeader
          title={isBlank ? 'New chat' : conversation?.title}
          conversation={conversation}
        />
      }
    >
      {renderContent()}
      <Composer
        conversationId={isBlank ? null : options.conversationId}
        suggestions={listSuggestions(exchanges)}
        onSend={sendAndScroll}
        onStop={stopReply}
      />
    </Screen>
  );
}
