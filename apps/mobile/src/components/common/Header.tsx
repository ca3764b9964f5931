import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const backButtons = {
  back: { icon: 'chevron-back', label: 'Back', variant: 'plain' },
  close: { icon: 'close', label: 'Close', variant: 'muted' },
} as const;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Defaults to "compact" when `onBack` is set, otherwise to "large". */
  variant?: 'large' | 'compact';
  onBack?: () => void;
  backIcon?: keyof typeof backButtons;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  variant = onBack ? 'compact' : 'large',
  backIcon = 'back',
  children,
}: HeaderProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.header,
        styles[variant],
        onBack && styles.withBackButton,
        { borderBottomColor: colors.border },
      ]}
    >
      {onBack && <IconButton {...backButtons[backIcon]} onPress={onBack} />}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={variant === 'large' ? 'title' : 'heading'}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  large: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  compact: {
    minHeight: 54,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  withBackButton: { paddingLeft: spacing.xs },
  titles: { flex: 1 },
});
