import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useCurrentToast } from '@/hooks/useCurrentToast';

import { Toast } from './Toast';

/** Clears the tab bar, and a screen's footer. */
const BOTTOM_OFFSET = 80;

export function ToastHost() {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  if (!toast) return null;

  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <View style={[styles.host, { bottom }, !toast.action && styles.nonInteractive]}>
      <Toast key={toast.id} {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  nonInteractive: { pointerEvents: 'none' },
});
