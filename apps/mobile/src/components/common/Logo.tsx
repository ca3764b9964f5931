import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 44 }: LogoProps) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.primaryOnWhite} />
            <Stop offset="0.55" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Rect width="64" height="64" rx="18" fill={`url(#${gradientId})`} />
        <Path d="M21 35a11 11 0 0 1 22 0z" fill={colors.onPrimary} />
        <Path
          d="M32 13v5M16 20l3.5 3.5M48 20l-3.5 3.5M13 41h10l3 6h12l3-6h10"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
