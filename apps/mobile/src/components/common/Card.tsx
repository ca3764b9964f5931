import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = true,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg },
});
