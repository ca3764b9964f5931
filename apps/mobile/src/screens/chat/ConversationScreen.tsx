import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ConversationView } from '@/components/chat/ConversationView';
import type { RootScreenProps } from '@/navigation/types';

export function ConversationScreen({ route: { params = {} } }: RootScreenProps<'Conversation'>) {
  const [newConversationId] = useState(randomUUID);
  const conversationId = params.conversationId ?? newConversationId;

  return (
    <ConversationView
      // A note's link can return to this screen with another conversation.
      key={conversationId}
      conversationId={conversationId}
      isNew={conversationId === newConversationId}
      initialPrompt={params.initialPrompt}
      eventId={params.eventId}
    />
  );
}
