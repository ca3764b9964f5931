import { StyleSheet, View } from 'react-native';

import { Logo, Text } from '@/components/common';
import { spacing } from '@/constants/layout';

export function ActivityLine({ label, isLive = false }: { label: string; isLive?: boolean }) {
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
