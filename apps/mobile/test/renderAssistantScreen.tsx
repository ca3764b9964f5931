import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { ToastHost } from '@/components/common';
import { type AssistantParamList, renderAssistantScreens } from '@/navigation/assistantScreens';
import { Stack } from '@/navigation/navigators';
import { ChatListScreen } from '@/screens/chat/ChatListScreen';
import type { ChatMessage, ServerChanges } from '@/types/feed';

import { buildMessage, buildReply } from './assistantRecords';
import { buildConversation } from './records';
import { renderWithProviders } from './renderWithProviders';
import { type TestApp, startTestApp } from './testApp';

function EmptyScreen() {
  return null;
}

/** Renders the assistant's routes above `FirstScreen`. The routes that they open stay empty. */
function renderStack(app: TestApp, FirstScreen: ComponentType) {
  return renderWithProviders(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tabs" component={FirstScreen} />
        {renderAssistantScreens()}
        <Stack.Screen name="Compose" component={EmptyScreen} />
        <Stack.Screen name="Thread" component={EmptyScreen} />
        <Stack.Screen name="NoteEditor" component={EmptyScreen} />
      </Stack.Navigator>
      <ToastHost />
    </>,
    app,
  ).navigationRef;
}

export function renderChatList(app: TestApp) {
  return renderStack(app, ChatListScreen);
}

export async function renderMemories(app: TestApp) {
  const navigationRef = renderStack(app, EmptyScreen);
  await act(async () => navigationRef.navigate('Memories'));
  return navigationRef;
}

export async function renderConversation(
  app: TestApp,
  params?: AssistantParamList['Conversation'],
) {
  const navigationRef = renderStack(app, EmptyScreen);
  await act(async () => navigationRef.navigate('Conversation', params));
  return navigationRef;
}

/** Opens a conversation whose last exchange has a reply with `replyFields`. */
export async function openReply(replyFields: Partial<ChatMessage>, records: ServerChanges = {}) {
  const app = await startTestApp({
    ...records,
    conversations: [buildConversation()],
    messages: [...(records.messages ?? []), buildMessage(), buildReply(replyFields)],
  });
  const navigationRef = await renderConversation(app, { conversationId: 'conversation-1' });
  await screen.findByText('What needs me?');
  return { app, navigationRef };
}
