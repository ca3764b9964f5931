import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const selectedTone = { foreground: 'onPrimary', background: 'primaryFill' } as const;

const sizes = {
  small: { minHeight: 24, paddingHorizontal: 10 },
  medium: { minHeight: 34, paddingHorizontal: spacing.md },
};

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** Adds a cross, and makes a press on the chip remove it. */
  onRemove?: () => void;
}

export function Chip({
  label,
  icon,
  tone = 'primary',
  size = 'small',
  isSelected,
  accessibilityLabel,
  onPress,
  onRemove,
}: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = isSelected ? selectedTone : tones[tone];
  const style = [styles.chip, sizes[size], { backgroundColor: colors[background] }];
  const handlePress = onRemove ?? onPress;

  const content = (
    <>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {onRemove && <Icon name="close" size={14} color={foreground} />}
    </>
  );

  if (!handlePress) return <View style={style}>{content}</View>;

  const verticalHitSlop = (MIN_TARGET_SIZE - sizes[size].minHeight) / 2;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? (onRemove ? `Remove ${label}` : label)}
      hitSlop={{ top: verticalHitSlop, bottom: verticalHitSlop }}
      onPress={() => handlePress()}
      style={[style, styles.pressable]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  pressable: { minWidth: MIN_TARGET_SIZE },
  label: { flexShrink: 1 },
});
