import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonAction;
  /** A rounded block within padded content, instead of a strip from edge to edge. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  isInset = false,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  // A strip repeats on every screen, whereas an inset error is the result of an action.
  useVoiceOverAnnouncement(isInset && tone === 'error' ? message : undefined);

  return (
    <View
      style={[
        styles.banner,
        isInset ? styles.inset : styles.strip,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={isInset ? 20 : 16} color={foreground} />
      <Text
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        variant={isInset ? 'row' : 'caption'}
        weight="medium"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant={isInset ? 'row' : 'caption'} weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  strip: { marginBottom: spacing.sm },
  inset: { borderRadius: radii.dialog, paddingVertical: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
