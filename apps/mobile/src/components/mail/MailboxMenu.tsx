import { ActionMenu, type MenuAction } from '@/components/common';
import { useDraftCounts } from '@/hooks/compose/useDraftLists';
import { useMailCounts } from '@/hooks/mail/useMailCounts';
import { useRootNavigation } from '@/navigation/navigators';
import { formatNumber } from '@/utils/text';

interface MailboxMenuProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: () => void;
  onRefresh: () => void;
}

function formatBadge(count: number | undefined): string | undefined {
  return count ? formatNumber(count) : undefined;
}

export function MailboxMenu({ isVisible, onClose, onSelect, onRefresh }: MailboxMenuProps) {
  const navigation = useRootNavigation();
  const counts = useMailCounts();
  const { draftCount, outboxCount } = useDraftCounts();

  const actions: MenuAction[] = [
    {
      label: 'Waiting',
      icon: 'hourglass-outline',
      value: formatBadge(counts?.waitingCount),
      onPress: () => navigation.navigate('Mailbox', { list: 'waiting' }),
    },
    {
      label: 'Snoozed',
      icon: 'time-outline',
      value: formatBadge(counts?.snoozedCount),
      onPress: () => navigation.navigate('Mailbox', { list: 'snoozed' }),
    },
    {
      label: 'Drafts',
      icon: 'document-outline',
      value: formatBadge(draftCount),
      onPress: () => navigation.navigate('Drafts'),
    },
    {
      label: 'Outbox',
      icon: 'cloud-upload-outline',
      value: formatBadge(outboxCount),
      onPress: () => navigation.navigate('Outbox'),
    },
    {
      label: 'Sent',
      icon: 'paper-plane-outline',
      onPress: () => navigation.navigate('Mailbox', { list: 'sent' }),
    },
    { label: 'Select threads', icon: 'checkmark-circle-outline', onPress: onSelect },
    { label: 'Refresh', icon: 'refresh', onPress: onRefresh },
  ];

  return <ActionMenu isVisible={isVisible} onClose={onClose} title="Mailbox" actions={actions} />;
}
