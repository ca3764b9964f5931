import { Chip, ListRow } from '@/components/common';
import { useMailConnectionStatus } from '@/hooks/useAccount';

const statusChips = {
  none: { label: 'Not connected', tone: 'neutral' },
  connected: { label: 'Connected', tone: 'success' },
  expired: { label: 'Expired', tone: 'warning' },
  error: { label: 'Unavailable', tone: 'error' },
} as const;

interface MailConnectionRowProps {
  onPress: () => void;
}

export function MailConnectionRow({ onPress }: MailConnectionRowProps) {
  const status = useMailConnectionStatus();
  const chip = status && statusChips[status];

  return (
    <ListRow
      icon="mail-outline"
      title="Microsoft 365"
      trailing={chip && <Chip {...chip} />}
      accessibilityLabel={chip && `Microsoft 365, ${chip.label}`}
      onPress={onPress}
    />
  );
}
