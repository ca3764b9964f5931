import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Logo, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface LockCoverProps {
  /** When false, the cover only hides the app, as in the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

/** Offers no Sign out: it erases the lock, and the browser's Microsoft session signs in again. */
export function LockCover({ isLocked, onUnlock }: LockCoverProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={isLocked ? 'Clearday is locked' : 'Clearday'}
      style={[styles.cover, { backgroundColor: colors.background }]}
    >
      <View style={styles.mark}>
        <Logo size={80} />
        {isLocked && (
          <View>
            <Text role="heading" variant="title" style={styles.centered}>
              Clearday is locked
            </Text>
            <Text variant="body" color="mutedText" style={styles.centered}>
              Use your face, fingerprint or passcode.
            </Text>
          </View>
        )}
      </View>
      {isLocked && (
        <View style={{ paddingBottom: insets.bottom }}>
          <Button label="Unlock" icon="finger-print" size="large" onPress={onUnlock} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, padding: spacing.xxl },
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  centered: { textAlign: 'center' },
});
