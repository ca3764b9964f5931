import { EmptyState, ErrorState, Header, Screen } from '@/components/common';
import { ComposeForm } from '@/components/compose/ComposeForm';
import { ComposeSkeleton } from '@/components/compose/ComposeSkeleton';
import { useOpenDraft } from '@/hooks/compose/useOpenDraft';
import type { RootScreenProps } from '@/navigation/types';
import { COMPOSE_TITLES } from '@/utils/compose/draftContent';

export function ComposeScreen({ navigation, route: { params = {} } }: RootScreenProps<'Compose'>) {
  const { openedDraft, isError, retry } = useOpenDraft(params);
  if (openedDraft?.status === 'editable') {
    return <ComposeForm draft={openedDraft} params={params} onClose={navigation.goBack} />;
  }

  function renderContent() {
    switch (openedDraft?.status) {
      case 'sent':
        return (
          <EmptyState
            illustration="mail"
            title="Already sent"
            message="This message went out earlier, so there is nothing left to review."
            action={{
              label: 'Open Sent',
              onPress: () => navigation.replace('Mailbox', { list: 'sent' }),
            }}
          />
        );
      case 'outgoing':
        return (
          <EmptyState
            illustration="mail"
            title="In your Outbox"
            message="You already tapped Send on this message."
            action={{ label: 'Open Outbox', onPress: () => navigation.replace('Outbox') }}
          />
        );
      case 'originalMissing':
        return (
          <EmptyState
            illustration="search"
            title="That message is gone"
            message="It may have been archived or deleted in Outlook."
          />
        );
      default:
        return isError ? <ErrorState onRetry={retry} /> : <ComposeSkeleton />;
    }
  }

  return (
    <Screen
      header={
        <Header
          title={params.mode ? COMPOSE_TITLES[params.mode] : 'Message'}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
