import { StyleSheet, View } from 'react-native';

import { Logo, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

export function ActivityLine({ label, isLive = false }: { label: string; isLive?: boolean }) {
  useVoiceOverAnnouncement(isLive ? label : undefined);

  return (
    <View style={styles.line}>
      <Logo size={24} />
      <Text
        aria-live={isLive ? 'polite' : undefined}
        variant="caption"
        color="mutedText"
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
