import { type ReactNode, use } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '@/constants/layout';
import { IsAppCoveredContext } from '@/hooks/useAppLock';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAppCovered = use(IsAppCoveredContext);
  if (!isVisible || isAppCovered) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.viewport,
            { paddingVertical: Math.max(insets.top, insets.bottom, spacing.xxl) },
          ]}
        >
          <View
            onAccessibilityEscape={onCancel}
            style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            <Text role="heading" variant="subject">
              {title}
            </Text>
            {message ? <Text color="mutedText">{message}</Text> : null}
            {children}
            <View style={styles.buttons}>
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.dialog,
    boxShadow: shadows.floating,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
