import { Header, ListSkeleton, Screen } from '@/components/common';

export function InboxScreen() {
  return (
    <Screen header={<Header title="Inbox" />}>
      <ListSkeleton variant="avatar" />
    </Screen>
  );
}
