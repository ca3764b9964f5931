export type AssistantParamList = {
  Conversation: { conversationId?: string; initialPrompt?: string; eventId?: string } | undefined;
  Memories: undefined;
};

export function renderAssistantScreens() {
  return null;
}
