import { useState } from 'react';

import { Header, IconButton } from '@/components/common';
import { useLastMailSyncTime } from '@/hooks/mail/useMailRefresh';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useRootNavigation } from '@/navigation/navigators';
import { formatTimeAgo } from '@/utils/dates';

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
  const syncStatus = lastSyncTime
    ? `Updated ${formatTimeAgo(lastSyncTime, now)}`
    : 'Not updated yet';

  return (
    <>
      <Header title="Inbox" subtitle={isRefreshing ? 'Checking for mail…' : syncStatus}>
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
