import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  ANIMATION_DURATION_MS,
  MIN_TARGET_SIZE,
  radii,
  shadows,
  spacing,
} from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const toneIcons = {
  success: { name: 'checkmark-circle', color: 'accent' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'streak' },
} as const;

interface ToastProps {
  message: string;
  tone?: keyof typeof toneIcons;
  action?: ButtonAction;
  durationMs: number;
}

export function Toast({ message, tone = 'success', action, durationMs }: ToastProps) {
  const { colors } = useTheme();
  const entryProgress = useSharedValue(0);
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    entryProgress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
    // The bar reports the time left for the action, so it also runs with reduced motion.
    remainingFraction.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [message, durationMs, entryProgress, remainingFraction]);

  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * spacing.lg }],
  }));
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  return (
    <Animated.View style={[styles.toast, { backgroundColor: colors.floatingSurface }, entryStyle]}>
      <View style={styles.content}>
        <Icon {...toneIcons[tone]} size={22} />
        <Text role="status" weight="medium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text weight="semibold" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
        {action && (
          <Animated.View
            style={[styles.progressBar, { backgroundColor: colors.accent }, progressStyle]}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.dialog, boxShadow: shadows.floating },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.dialog,
    overflow: 'hidden',
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  progressBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
  },
});
