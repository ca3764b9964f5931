import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const variants = {
  primary: { foreground: 'onPrimary', background: 'primaryFill' },
  secondary: { foreground: 'text', background: 'card', border: 'border' },
  tinted: { foreground: 'primaryText', background: 'primaryTint' },
  inverse: { foreground: 'primaryOnWhite', background: 'onPrimary' },
  destructive: { foreground: 'onPrimary', background: 'dangerFill' },
  danger: { foreground: 'errorText', border: 'border' },
  text: { foreground: 'primaryText' },
  dangerText: { foreground: 'errorText' },
} satisfies Record<string, ButtonColors>;

const heights = { small: 40, medium: 48, large: 52 };

/** An action that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  icon?: IconName;
  variant?: keyof typeof variants;
  size?: keyof typeof heights;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border }: ButtonColors = variants[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - heights[size]) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: heights[size] },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'large' ? 'heading' : 'row'}
        weight="semibold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
