import { EmptyState } from '@/components/common';
import { useRootNavigation } from '@/navigation/navigators';

export function MailConnectPrompt() {
  const navigation = useRootNavigation();

  return (
    <EmptyState
      illustration="mail"
      title="Connect your mail"
      message="Clearday sorts it into what needs you and what can wait."
      action={{ label: 'Connect Microsoft 365', onPress: () => navigation.navigate('MailConnect') }}
    />
  );
}
