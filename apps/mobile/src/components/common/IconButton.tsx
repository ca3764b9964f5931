import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TARGET_SIZE, radii } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonAppearance {
  iconSize: number;
  foreground: ColorName;
  background?: ColorName;
}

const variants = {
  plain: { iconSize: 22, foreground: 'primaryText' },
  muted: { iconSize: 20, foreground: 'mutedText' },
  inverse: { iconSize: 18, foreground: 'onPrimary' },
  filled: { iconSize: 20, foreground: 'text', background: 'fill' },
  primary: { iconSize: 20, foreground: 'onPrimary', background: 'primaryFill' },
} satisfies Record<string, IconButtonAppearance>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { iconSize, foreground, background }: IconButtonAppearance = variants[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={iconSize} color={foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
