import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { type IllustrationName, illustrationPaths } from './illustrationPaths';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 140;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** A subject that rises over the horizon of the Clearday mark. */
export function Illustration({ name, width = VIEW_BOX_WIDTH }: IllustrationProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { silhouette, details } = illustrationPaths[name];

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.primaryFill} />
            <Stop offset="1" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Path d="M10 104a100 100 0 0 1 200 0z" fill={colors.primaryTint} opacity={0.55} />
        <Path d="M36 104a74 74 0 0 1 148 0z" fill={colors.primaryTint} />
        <Path d={silhouette} fill={`url(#${gradientId})`} />
        <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          {details && <Path d={details} stroke={colors.onPrimary} />}
          <Path d="M4 104h212M70 118h80M92 132h36" stroke={colors.primary} opacity={0.55} />
        </G>
      </Svg>
    </View>
  );
}
