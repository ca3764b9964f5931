import { ListRow, Switch } from '@/components/common';
import { useNotificationPreference } from '@/hooks/useNotificationPreference';

export function NotificationsRow() {
  const { isEnabled, setEnabled } = useNotificationPreference();

  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      trailing={<Switch label="Notifications" value={isEnabled} onValueChange={setEnabled} />}
    />
  );
}
