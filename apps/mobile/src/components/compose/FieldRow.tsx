import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

export const FIELD_ROW_HEIGHT = 50;

interface FieldRowProps {
  label: string;
  children: ReactNode;
  trailing?: ReactNode;
  /** Notes and suggestions, between the input and the divider. */
  footer?: ReactNode;
}

export function FieldRow({ label, children, trailing, footer }: FieldRowProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { borderBottomColor: colors.border }]}>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text aria-hidden color="mutedText">
            {label}
          </Text>
        </View>
        <View style={styles.input}>{children}</View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {footer}
    </View>
  );
}

interface FieldNoteProps {
  message: string;
  tone?: 'error' | 'warning';
  icon?: IconName;
}

export function FieldNote({ message, tone = 'error', icon = 'alert-circle' }: FieldNoteProps) {
  const color = tone === 'error' ? 'errorText' : 'warningText';
  useVoiceOverAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <Text
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        variant="caption"
        color={color}
        style={styles.input}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: {
    minWidth: 66,
    minHeight: FIELD_ROW_HEIGHT,
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  input: { flex: 1 },
  trailing: { height: FIELD_ROW_HEIGHT, justifyContent: 'center', marginRight: -spacing.md },
  note: { flexDirection: 'row', gap: 6, paddingBottom: 10 },
});
