import { useRef, useState } from 'react';

import { EmptyState, ErrorState, Screen } from '@/components/common';
import { STARTER_PROMPTS } from '@/constants/assistant';
import { type ConversationOptions, useConversation } from '@/hooks/chat/useConversation';
import { useReplyAnnouncement } from '@/hooks/chat/useReplyAnnouncement';
import { useStopReply } from '@/hooks/chat/useStopReply';
import type { Exchange } from '@/types/chat';

import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ExchangeList, type ExchangeListHandle } from './ExchangeList';
import { NewChatIntroduction } from './NewChatIntroduction';

/** The starter prompts that have not been asked, once the latest reply is complete. */
function listSuggestions(exchanges: Exchange[] = []): string[] {
  if (exchanges.at(-1)?.reply?.status !== 'sent') return [];
  return STARTER_PROMPTS.map(({ text }) => text).filter((text) =>
    exchanges.every(({ message }) => message.content !== text),
  );
}

export function ConversationView(options: ConversationOptions) {
  const {
    conversation,
    exchanges,
    isBlank,
    isDeleted,
    hasFailed,
    reload,
    loadEarlier,
    sendMessage,
  } = useConversation(options);
  const stopReply = useStopReply(exchanges);
  const listRef = useRef<ExchangeListHandle>(null);
  const [isComposerEmpty, setIsComposerEmpty] = useState(true);
  useReplyAnnouncement(exchanges);

  function sendAndScroll(text: string) {
    listRef.current?.scrollToLatest();
    return sendMessage(text);
  }

  function renderContent() {
    if (hasFailed) return <ErrorState onRetry={reload} />;
    if (isDeleted) {
      return (
        <EmptyState
          illustration="chat"
          title="This conversation was deleted"
          message="Its notes and memories are still there. A new message starts a new chat."
        />
      );
    }
    if (exchanges?.length) {
      return <ExchangeList ref={listRef} exchanges={exchanges} onStartReached={loadEarlier} />;
    }
    if (isBlank) {
      return (
        <NewChatIntroduction
          showsPrompts={isComposerEmpty}
          onSelectPrompt={(prompt) => void sendMessage(prompt)}
        />
      );
    }
    return <ConversationSkeleton />;
  }

  return (
    <Screen
      header={
        <ConversationHeader
          title={conversation?.title ?? (options.isNew || isDeleted ? 'New chat' : undefined)}
          conversation={conversation}
        />
      }
    >
      {renderContent()}
      <Composer
        conversationId={isBlank ? null : options.conversationId}
        suggestions={isDeleted ? [] : listSuggestions(exchanges)}
        onSend={sendAndScroll}
        onStop={stopReply}
        onEmptyChange={setIsComposerEmpty}
      />
    </Screen>
  );
}
