import { StyleSheet, View } from 'react-native';

import { ProductPreview } from '@/components/account/ProductPreview';
import { Banner, Button, Logo, Screen, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { useSignIn } from '@/hooks/useSignIn';

export function SignInScreen() {
  const { signIn, isSigningIn, offlineMessage, errorMessage, notice } = useSignIn();
  const isShortWindow = useIsWindowShort();
  const message = errorMessage ?? notice;
  const shortWindowRowCount = message || offlineMessage ? 1 : 2;

  return (
    <Screen
      isScrollable
      header={offlineMessage && <Banner icon="cloud-offline-outline" message={offlineMessage} />}
    >
      <View style={[styles.content, isShortWindow && styles.compactContent]}>
        <View style={styles.brand}>
          <Logo />
          <Text variant="title">Clearday</Text>
        </View>
        <ProductPreview rowCount={isShortWindow ? shortWindowRowCount : 3} />
        <View style={styles.introduction}>
          <Text role="heading" variant={isShortWindow ? 'title' : 'hero'} weight="bold">
            Know what needs you today
          </Text>
          <Text variant={isShortWindow ? 'row' : 'body'} color="mutedText">
            Your mail, notes and assistant, together in one workspace.
          </Text>
        </View>
        <View style={styles.actions}>
          {message && (
            <Banner isInset tone={errorMessage ? 'error' : 'warning'} message={message} />
          )}
          <Button
            label="Sign in with work account"
            icon="logo-microsoft"
            size={isShortWindow ? 'medium' : 'large'}
            isLoading={isSigningIn}
            onPress={signIn}
          />
          <Text variant="caption" color="mutedText" style={styles.footnote}>
            Access is by invitation from your team.
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 28, paddingHorizontal: spacing.sm, paddingTop: spacing.xxl },
  compactContent: { gap: spacing.lg, paddingHorizontal: 0, paddingTop: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: { flexGrow: 1, gap: spacing.sm },
  actions: { gap: spacing.md },
  footnote: { textAlign: 'center' },
});
