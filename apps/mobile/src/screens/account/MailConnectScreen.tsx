import { StyleSheet, View } from 'react-native';

import { AdminApprovalCard } from '@/components/account/AdminApprovalCard';
import { DisconnectMailButton } from '@/components/account/DisconnectMailButton';
import { MailPermissions } from '@/components/account/MailPermissions';
import {
  Banner,
  Button,
  Header,
  Illustration,
  Screen,
  SectionLabel,
  Text,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import { useMailConnectionStatus } from '@/hooks/useAccount';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { useMailConnect } from '@/hooks/useMailConnect';
import type { RootScreenProps } from '@/navigation/types';

const introductions = {
  none: {
    title: 'Connect your mail',
    message: 'Clearday sorts it into what needs you and what can wait.',
  },
  connected: {
    title: 'Your mail is connected',
    message: 'New mail and meetings sync automatically.',
  },
  expired: {
    title: 'Reconnect your mail',
    message: 'Microsoft needs you to confirm access again. Nothing was lost.',
  },
  error: {
    title: 'Your mailbox isn’t available',
    message: 'Microsoft has no active mailbox for this account. Ask your IT administrator.',
  },
};

export function MailConnectScreen({ navigation }: RootScreenProps<'MailConnect'>) {
  const status = useMailConnectionStatus() ?? 'none';
  const { connect, isConnecting, errorMessage, incompleteConsent } = useMailConnect();
  const isShortWindow = useIsWindowShort();
  const isFirstRun = !navigation.canGoBack();
  const hasFailed = Boolean(errorMessage ?? incompleteConsent);
  const connectLabel = status === 'none' ? 'Connect Microsoft 365' : 'Reconnect Microsoft 365';

  async function connectAndLeave() {
    if (!(await connect())) return;
    if (isFirstRun) navigation.replace('Tabs', { screen: 'Inbox' });
    else if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <View style={styles.buttons}>
      {status !== 'connected' && (
        <Button
          label={hasFailed ? 'Try again' : connectLabel}
          icon="logo-microsoft"
          isLoading={isConnecting}
          onPress={connectAndLeave}
        />
      )}
      {isFirstRun && (
        <Button
          label={status === 'connected' ? 'Continue' : 'Skip for now'}
          variant={status === 'connected' ? 'primary' : 'text'}
          onPress={() => navigation.replace('Tabs')}
        />
      )}
      {!isFirstRun && status !== 'none' && <DisconnectMailButton />}
    </View>
  );

  return (
    <Screen
      isScrollable
      header={!isFirstRun && <Header title="Microsoft 365" onBack={navigation.goBack} />}
      footer={footer}
    >
      <View style={styles.introduction}>
        {!isShortWindow && !incompleteConsent && (
          <Illustration name={status === 'error' ? 'error' : 'mail'} />
        )}
        <Text role="heading" variant={isShortWindow ? 'subject' : 'title'} style={styles.title}>
          {introductions[status].title}
        </Text>
        <Text variant={isShortWindow ? 'row' : 'body'} color="mutedText" style={styles.message}>
          {introductions[status].message}
        </Text>
      </View>
      {errorMessage && <Banner isInset tone="error" message={errorMessage} />}
      {incompleteConsent && (
        <AdminApprovalCard
          adminConsentUrl={incompleteConsent.adminConsentUrl}
          isApprovalRequired={incompleteConsent.status === 'adminApprovalRequired'}
        />
      )}
      <SectionLabel>Clearday’s permissions</SectionLabel>
      <MailPermissions />
      <Text variant="caption" color="mutedText">
        Your mail is processed by your organization’s Clearday server and its AI model. Workspace
        admins see counts, never content. You can disconnect at any time.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  buttons: { gap: spacing.sm },
});
