import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/common';
import { spacing } from '@/constants/layout';

interface SignaturePreviewProps {
  signature: string;
  onRemove: () => void;
}

export function SignaturePreview({ signature, onRemove }: SignaturePreviewProps) {
  return (
    <View style={styles.row}>
      <Text color="mutedText" style={styles.signature}>
        {signature}
      </Text>
      <IconButton icon="close" variant="muted" label="Remove signature" onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  signature: { flex: 1, paddingTop: spacing.md },
});
