import { type ReactNode, memo } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/layout';
import { SWIPE_THRESHOLD, type SwipeTrigger, useRowSwipe } from '@/hooks/useRowSwipe';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const toneColors = { done: 'doneFill', primary: 'primaryFill', danger: 'dangerFill' } as const;

export interface SwipeAction extends SwipeTrigger {
  label: string;
  icon: IconName;
  tone: keyof typeof toneColors;
}

interface SwipeableRowProps {
  /** Resets the animation when a list recycles the row for another item. */
  itemId: string;
  accessibilityLabel: string;
  /** Makes the row a checkbox, for a list in selection mode. */
  isChecked?: boolean;
  /** Called when the finger goes down, which is the time to prefetch what `onPress` opens. */
  onPressIn?: () => void;
  onPress: () => void;
  onLongPress?: () => void;
  /** Revealed at the left edge by a swipe to the right. */
  leftAction?: SwipeAction;
  /** Revealed at the right edge by a swipe to the left. */
  rightAction?: SwipeAction;
  children: ReactNode;
}

export function SwipeableRow({
  itemId,
  accessibilityLabel,
  isChecked,
  onPressIn,
  onPress,
  onLongPress,
  leftAction,
  rightAction,
  children,
}: SwipeableRowProps) {
  const { colors } = useTheme();
  const swipe = useRowSwipe(itemId, leftAction, rightAction);
  const { offset, collapsedHeight } = swipe;
  const actions = [leftAction, rightAction].filter((action) => action !== undefined);

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
    borderRadius: offset.get() === 0 ? 0 : radii.card,
    marginBottom: -collapsedHeight.get(),
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find((action) => action.label === nativeEvent.actionName)?.onTrigger();
  }

  function renderBackground({ label, icon, tone }: SwipeAction, direction: 1 | -1) {
    return (
      <ActionBackground
        label={label}
        icon={icon}
        tone={tone}
        offset={offset}
        direction={direction}
      />
    );
  }

  return (
    <View style={styles.clip}>
      {leftAction && renderBackground(leftAction, 1)}
      {rightAction && renderBackground(rightAction, -1)}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View onLayout={swipe.measureRow} style={[styles.clip, rowStyle]}>
          <Pressable
            role={isChecked === undefined ? 'button' : 'checkbox'}
            aria-checked={isChecked}
            aria-label={accessibilityLabel}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={handleAccessibilityAction}
            onPressIn={onPressIn}
            onPress={() => swipe.isAtRest() && onPress()}
            onLongPress={() => swipe.isAtRest() && onLongPress?.()}
            style={({ pressed }) => ({
              backgroundColor: pressed ? colors.fill : colors.background,
            })}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

interface ActionBackgroundProps extends Pick<SwipeAction, 'label' | 'icon' | 'tone'> {
  offset: SharedValue<number>;
  /** The sign of the offset that reveals the action. */
  direction: 1 | -1;
}

/** Memoized, because a recycled row nearly always keeps its actions. */
const ActionBackground = memo(function ActionBackground(props: ActionBackgroundProps) {
  const { label, icon, tone, offset, direction } = props;
  const { colors } = useTheme();
  const visibility = useAnimatedStyle(() => ({ opacity: offset.get() * direction > 0 ? 1 : 0 }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.background,
        {
          backgroundColor: colors[toneColors[tone]],
          alignItems: direction === 1 ? 'flex-start' : 'flex-end',
        },
        visibility,
      ]}
    >
      <View style={styles.action}>
        <Icon name={icon} size={22} color="onPrimary" />
        <Text variant="caption" weight="semibold" color="onPrimary" style={styles.actionLabel}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  background: { position: 'absolute', inset: 0, justifyContent: 'center' },
  action: { width: SWIPE_THRESHOLD, alignItems: 'center', paddingHorizontal: spacing.xs },
  actionLabel: { textAlign: 'center' },
});
