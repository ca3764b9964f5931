import { useState } from 'react';

import { Header, IconButton } from '@/components/common';
import { useMailCounts } from '@/hooks/mail/useMailCounts';
import { useLastMailSyncTime } from '@/hooks/mail/useMailRefresh';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useRootNavigation } from '@/navigation/navigators';
import { formatTimeAgo } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { MailboxMenu } from './MailboxMenu';

interface InboxHeaderProps {
  isRefreshing: boolean;
  onRefresh: () => void;
  onSelect: () => void;
}

export function InboxHeader({ isRefreshing, onRefresh, onSelect }: InboxHeaderProps) {
  const navigation = useRootNavigation();
  const lastSyncTime = useLastMailSyncTime();
  const now = useCurrentMinute();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const pendingMessageCount = useMailCounts()?.pendingMessageCount ?? 0;

  // The status shares one line, because a line that came and went would move the rows under a finger.
  function getStatus(): string {
    if (pendingMessageCount > 0)
      return `Sorting ${formatCount(pendingMessageCount, 'new message')}`;
    if (isRefreshing) return 'Checking for mail…';
    return lastSyncTime ? `Updated ${formatTimeAgo(lastSyncTime, now)}` : 'Not updated yet';
  }

  return (
    <>
      <Header title="Inbox" subtitle={getStatus()}>
        <IconButton
          icon="search"
          label="Search mail"
          variant="filled"
          onPress={() => navigation.navigate('MailSearch')}
        />
        <IconButton
          icon="albums-outline"
          label="Mailbox"
          variant="filled"
          onPress={() => setIsMenuVisible(true)}
        />
        <IconButton
          icon="create-outline"
          label="New mail"
          variant="primary"
          onPress={() => navigation.navigate('Compose')}
        />
      </Header>
      <MailboxMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onSelect={onSelect}
        onRefresh={onRefresh}
      />
    </>
  );
}
