import { Banner } from '@/components/common';
import { useMailConnectionStatus } from '@/hooks/useAccount';
import { useRootNavigation } from '@/navigation/navigators';

const problems = {
  expired: { message: 'Your Microsoft 365 connection has expired.', label: 'Reconnect' },
  error: { message: 'Clearday can’t reach your mailbox.', label: 'Details' },
};

export function MailConnectionBanner() {
  const navigation = useRootNavigation();
  const status = useMailConnectionStatus();
  if (status !== 'expired' && status !== 'error') return null;

  const { message, label } = problems[status];
  return (
    <Banner
      message={message}
      action={{ label, onPress: () => navigation.navigate('MailConnect') }}
    />
  );
}
