import { EmptyState, ListSkeleton } from '@/components/common';
import { useMailCounts } from '@/hooks/mail/useMailCounts';
import { useLastMailSyncTime } from '@/hooks/mail/useMailRefresh';
import { useMailConnectionStatus } from '@/hooks/useAccount';
import type { ThreadListName } from '@/types/mail';
import { formatCount } from '@/utils/text';

export function InboxEmptyState({ list }: { list: ThreadListName }) {
  const counts = useMailCounts();
  const lastSyncTime = useLastMailSyncTime();
  const connectionStatus = useMailConnectionStatus();
  const isFirstSyncRunning = connectionStatus === 'connected' && lastSyncTime === null;

  if (connectionStatus === 'expired' || connectionStatus === 'error') {
    return (
      <EmptyState
        illustration="offline"
        title="Mail is paused"
        message="New mail appears here once you reconnect."
      />
    );
  }
  if (!counts || counts.pendingMessageCount > 0 || isFirstSyncRunning) {
    return <ListSkeleton variant="avatar" />;
  }
  if (list === 'needs_action') {
    const fyiLine =
      counts.fyiCount > 0
        ? `\n${formatCount(counts.fyiCount, 'update is', 'updates are')} waiting in FYI.`
        : '';
    return (
      <EmptyState
        illustration="sunrise"
        title="Inbox zero"
        message={`Nothing needs you right now.${fyiLine}`}
      />
    );
  }
  return list === 'fyi' ? (
    <EmptyState
      illustration="mail"
      title="All caught up"
      message="Updates that need no answer appear here."
    />
  ) : (
    <EmptyState
      illustration="mail"
      title="No mail yet"
      message="Mail from the last 30 days appears here."
    />
  );
}
