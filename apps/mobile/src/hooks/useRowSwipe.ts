import { useLayoutEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { usePlatform } from '@/platform/PlatformContext';

export const SWIPE_THRESHOLD = 88;

const ACTIVATION_DISTANCE = 12;
const RESTORE_DELAY_MS = 1000;
const TIMING = { duration: ANIMATION_DURATION_MS };

export interface SwipeTrigger {
  /** Collapses the row before `onTrigger`, which is expected to remove it from the list. */
  removesRow?: boolean;
  onTrigger: () => void;
}

/** Reduced motion would also skip the delay, and show the row again before its removal. */
function createRestoreAnimation(): number {
  const animation = withTiming(0, { ...TIMING, reduceMotion: ReduceMotion.System });
  return withDelay(RESTORE_DELAY_MS, animation, ReduceMotion.Never);
}

/** The gesture and animation state of a SwipeableRow. Reanimated honours reduced motion. */
export function useRowSwipe(itemId: string, leftAction?: SwipeTrigger, rightAction?: SwipeTrigger) {
  const { signalSuccess, signalThreshold } = usePlatform().haptics;
  const offset = useSharedValue(0);
  const collapsedHeight = useSharedValue(0);
  const rowSize = useSharedValue({ width: 0, height: 0 });
  const minOffset = rightAction ? -Infinity : 0;
  const maxOffset = leftAction ? Infinity : 0;

  useLayoutEffect(() => {
    offset.set(0);
    collapsedHeight.set(0);
  }, [itemId, offset, collapsedHeight]);

  function collapseRow(direction: number, action: SwipeTrigger) {
    function finishCollapse() {
      // A row that is still listed, after a failed write or an undo, must become visible again.
      offset.set(createRestoreAnimation());
      collapsedHeight.set(createRestoreAnimation());
      action.onTrigger();
    }

    const { width, height } = rowSize.get();
    offset.set(withTiming(direction * width, TIMING));
    collapsedHeight.set(withTiming(height, TIMING, () => scheduleOnRN(finishCollapse)));
  }

  function finishSwipe(finalOffset: number) {
    const action = finalOffset > 0 ? leftAction : rightAction;
    if (!action || Math.abs(finalOffset) < SWIPE_THRESHOLD) {
      offset.set(withTiming(0, TIMING));
      return;
    }
    signalSuccess();
    if (action.removesRow) {
      collapseRow(Math.sign(finalOffset), action);
    } else {
      offset.set(withTiming(0, TIMING));
      action.onTrigger();
    }
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .enabled(Boolean(leftAction ?? rightAction))
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const nextOffset = Math.min(maxOffset, Math.max(minOffset, translationX));
      if (Math.abs(offset.get()) < SWIPE_THRESHOLD && Math.abs(nextOffset) >= SWIPE_THRESHOLD) {
        scheduleOnRN(signalThreshold);
      }
      offset.set(nextOffset);
    })
    .onEnd(({ translationX }, isCompleted) => {
      scheduleOnRN(finishSwipe, isCompleted ? translationX : 0);
    });

  function measureRow({ nativeEvent: { layout } }: LayoutChangeEvent) {
    rowSize.set({ width: layout.width, height: layout.height });
  }

  return { gesture, offset, collapsedHeight, measureRow, isAtRest: () => offset.get() === 0 };
}
