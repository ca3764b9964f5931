import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

/** Reanimated skips the pulse when the system asks for reduced motion. */
export function TypingIndicator() {
  return (
    <View accessible role="progressbar" aria-label="Your assistant is typing" style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0.3, { duration: PULSE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors.primary }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', gap: 5, height: 24, paddingLeft: 2 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
