import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { type RefreshControlProps, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** A bar at the bottom edge, which stays above the keyboard. */
  footer?: ReactNode;
  /** Scrolls and pads `children`. Omit it when `children` is a virtualized list. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function Screen({ children, header, footer, isScrollable, refreshControl }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the content does not need to clear both.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      <SyncBanner />
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { backgroundColor: colors.card, borderTopColor: colors.border }]}
        >
          {footer}
        </View>
      ) : null}
      <View style={{ height: bottomInset, backgroundColor: footer ? colors.card : undefined }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
});
