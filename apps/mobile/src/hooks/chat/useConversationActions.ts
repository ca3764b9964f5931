import { useToast } from '@/hooks/useToast';
import { useDeleteConversationMutation, useRenameConversationMutation } from '@/store/chatApi';
import type { ConversationTitle } from '@/sync/operations/chat';

export function useConversationActions() {
  const [queueRename] = useRenameConversationMutation();
  const [queueDeletion] = useDeleteConversationMutation();
  const { showUndoToast } = useToast();

  return {
    renameConversation: (id: string, title: string) => void queueRename({ id, title }),
    async deleteConversation({ id, title }: ConversationTitle) {
      const { data: writeId } = await queueDeletion({ id, title });
      if (writeId) showUndoToast('Conversation deleted', writeId);
    },
  };
}
