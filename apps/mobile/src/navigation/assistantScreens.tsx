import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { MemoriesScreen } from '@/screens/memories/MemoriesScreen';

import { Stack } from './navigators';

export type AssistantParamList = {
  /** Without `conversationId`, starts a new conversation and sends `initialPrompt` at once. */
  Conversation: { conversationId?: string; initialPrompt?: string; eventId?: string } | undefined;
  Memories: undefined;
};

export function renderAssistantScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="Memories" component={MemoriesScreen} />
    </Stack.Group>
  );
}
