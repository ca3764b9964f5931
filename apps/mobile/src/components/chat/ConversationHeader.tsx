import { useState } from 'react';

import { Header, IconButton } from '@/components/common';
import { LinkedNotesSheet } from '@/components/notes/LinkedNotesSheet';
import { useRootNavigation } from '@/navigation/navigators';
import type { Conversation } from '@/types/feed';

import { ConversationMenu, type ConversationMenuStep } from './ConversationMenu';

interface ConversationHeaderProps {
  title?: string;
  conversation?: Conversation | null;
}

export function ConversationHeader({ title, conversation }: ConversationHeaderProps) {
  const navigation = useRootNavigation();
  const [areNotesVisible, setAreNotesVisible] = useState(false);
  const [menuStep, setMenuStep] = useState<ConversationMenuStep | null>(null);
  if (!conversation) return <Header title={title} onBack={navigation.goBack} />;

  return (
    <>
      <Header title={title} onBack={navigation.goBack}>
        <IconButton
          icon="document-text-outline"
          label="Linked notes"
          onPress={() => setAreNotesVisible(true)}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setMenuStep('menu')}
        />
      </Header>
      <LinkedNotesSheet
        conversationId={conversation.id}
        isVisible={areNotesVisible}
        onClose={() => setAreNotesVisible(false)}
      />
      <ConversationMenu
        conversation={conversation}
        step={menuStep}
        onStepChange={setMenuStep}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
