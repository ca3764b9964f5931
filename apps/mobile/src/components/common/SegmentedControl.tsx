import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, shadows, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/text';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

const sizes = {
  small: { segmentHeight: 30, textVariant: 'caption' },
  medium: { segmentHeight: 38, textVariant: 'row' },
} as const;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Shown in a badge when greater than 0. */
  count?: number;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  size?: keyof typeof sizes;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'medium',
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { segmentHeight, textVariant } = sizes[size];
  const verticalHitSlop = (MIN_TARGET_SIZE - segmentHeight) / 2;

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const name = option.accessibilityLabel ?? option.label;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.count ? `${name}, ${option.count}` : name}
            aria-selected={isSelected}
            hitSlop={{ top: verticalHitSlop, bottom: verticalHitSlop }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minHeight: segmentHeight },
              isSelected && { backgroundColor: colors.selectedSegment, boxShadow: shadows.card },
            ]}
          >
            <Text
              variant={textVariant}
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'mutedText'}
              style={styles.label}
            >
              {option.label}
            </Text>
            {option.count ? (
              <View style={[styles.badge, { backgroundColor: colors.primaryFill }]}>
                <Text variant="caption" weight="semibold" color="onPrimary">
                  {formatNumber(option.count)}
                </Text>
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radii.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card - TRACK_PADDING,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
