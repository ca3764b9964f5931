import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface GradientCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen has at most one. Its text uses the `onPrimary` colour. */
export function GradientCard({ children, style }: GradientCardProps) {
  const { colors } = useTheme();
  const baseId = useId();
  const glowId = useId();

  return (
    <View style={[styles.card, { backgroundColor: colors.gradientEnd }, style]}>
      <View aria-hidden style={styles.background}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={baseId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
            <RadialGradient id={glowId} cx="100" cy="0" r="38" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.55} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${baseId})`} />
          <Rect width="100" height="100" fill={`url(#${glowId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.gradientCard, padding: spacing.lg, overflow: 'hidden' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
