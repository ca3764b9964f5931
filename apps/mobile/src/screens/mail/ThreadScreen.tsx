import { EmptyState, ErrorState, Header, ListSkeleton, Screen } from '@/components/common';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { ThreadView } from '@/components/thread/ThreadView';
import { useGetNextThreadId, useThread } from '@/hooks/mail/useThread';
import type { RootScreenProps } from '@/navigation/types';

export function ThreadScreen({ navigation, route }: RootScreenProps<'Thread'>) {
  const { threadId, group } = route.params;
  const { thread, emails, isError, retry } = useThread(threadId);
  const getNextThreadId = useGetNextThreadId(threadId, group);

  async function advance() {
    const nextThreadId = await getNextThreadId();
    if (nextThreadId) {
      navigation.setParams({ threadId: nextThreadId });
    } else {
      navigation.goBack();
    }
  }

  function restore() {
    if (navigation.isFocused()) navigation.setParams({ threadId });
  }

  if (thread) {
    return (
      <ThreadView
        key={thread.id}
        thread={thread}
        emails={emails}
        onCleared={() => void advance()}
        onRestored={restore}
      />
    );
  }
  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
      {thread === undefined &&
        (isError ? <ErrorState onRetry={retry} /> : <ListSkeleton variant="card" rowCount={2} />)}
      {thread === null && (
        <CacheFallback skeleton="card">
          <EmptyState
            illustration="mail"
            title="This thread is gone"
            message="It was deleted or moved in Outlook, or it is older than 30 days."
          />
        </CacheFallback>
      )}
    </Screen>
  );
}
