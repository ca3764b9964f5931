import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({ variant = 'row', weight, color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
