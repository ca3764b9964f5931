import { ActionMenu, Dialog } from '@/components/common';
import { PromptDialog } from '@/components/forms';
import { MAX_CONVERSATION_TITLE_LENGTH } from '@/constants/assistant';
import { useConversationActions } from '@/hooks/chat/useConversationActions';
import type { ConversationTitle } from '@/sync/operations/chat';

export type ConversationMenuStep = 'menu' | 'rename' | 'delete';

interface ConversationMenuProps {
  conversation: ConversationTitle;
  /** Null closes the menu and its dialogs. */
  step: ConversationMenuStep | null;
  onStepChange: (step: ConversationMenuStep | null) => void;
  onDeleted?: () => void;
}

export function ConversationMenu({
  conversation,
  step,
  onStepChange,
  onDeleted,
}: ConversationMenuProps) {
  const { renameConversation, deleteConversation } = useConversationActions();
  const close = () => onStepChange(null);

  return (
    <>
      <ActionMenu
        isVisible={step === 'menu'}
        title={conversation.title}
        onClose={close}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => onStepChange('rename') },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onStepChange('delete'),
          },
        ]}
      />
      <PromptDialog
        isVisible={step === 'rename'}
        title="Rename conversation"
        label="Title"
        initialValue={conversation.title}
        maxLength={MAX_CONVERSATION_TITLE_LENGTH}
        onSubmit={(title) => {
          close();
          renameConversation(conversation.id, title);
        }}
        onCancel={close}
      />
      <Dialog
        isVisible={step === 'delete'}
        title="Delete conversation?"
        message={`“${conversation.title}” and its messages will be deleted. You keep its notes and memories.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          close();
          void deleteConversation(conversation);
          onDeleted?.();
        }}
        onCancel={close}
      />
    </>
  );
}
