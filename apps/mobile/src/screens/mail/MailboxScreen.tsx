import { EmptyState, ErrorState, Header, ListSkeleton, Screen } from '@/components/common';
import { ThreadList } from '@/components/mail/ThreadList';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { useThreadList } from '@/hooks/mail/useThreadList';
import type { RootScreenProps } from '@/navigation/types';

const MAILBOXES = {
  sent: {
    title: 'Sent',
    emptyState: {
      illustration: 'mail',
      title: 'Nothing sent yet',
      message: 'Mail you sent in the last 30 days appears here.',
    },
  },
  snoozed: {
    title: 'Snoozed',
    emptyState: {
      illustration: 'calendar',
      title: 'Nothing snoozed',
      message: 'Snooze a thread and it waits here until the time you pick.',
    },
  },
  waiting: {
    title: 'Waiting',
    emptyState: {
      illustration: 'sunrise',
      title: 'No one owes you a reply',
      message: 'A question you sent appears here after 3 weekdays without an answer.',
    },
  },
} as const;

export function MailboxScreen({ navigation, route }: RootScreenProps<'Mailbox'>) {
  const { title, emptyState } = MAILBOXES[route.params.list];
  const { page, isError, retry, loadMore } = useThreadList(route.params.list);

  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      {!page && (isError ? <ErrorState onRetry={retry} /> : <ListSkeleton variant="avatar" />)}
      {page && (
        <ThreadList
          threads={page.threads}
          list={page.list}
          emptyState={
            <CacheFallback>
              <EmptyState {...emptyState} />
            </CacheFallback>
          }
          onEndReached={loadMore}
        />
      )}
    </Screen>
  );
}
