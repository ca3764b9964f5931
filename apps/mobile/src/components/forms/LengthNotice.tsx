import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { CharacterCounter } from './CharacterCounter';

interface LengthNoticeProps {
  text: string;
  maxLength: number;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The counter and length error of an input that is not a `TextField`. */
export function LengthNotice({ text, maxLength, error, style }: LengthNoticeProps) {
  useVoiceOverAnnouncement(error);

  return (
    <View style={[styles.row, style]}>
      <Text role="alert" variant="caption" color="errorText" style={styles.error}>
        {error}
      </Text>
      <CharacterCounter text={text} maxLength={maxLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  error: { flex: 1 },
});
