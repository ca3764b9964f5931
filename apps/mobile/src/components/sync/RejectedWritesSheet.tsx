import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/layout';
import type { RejectedWrite } from '@/database/outbox';

const REJECTION_MESSAGES: Record<string, string> = {
  not_found: 'It no longer exists. It may have been deleted on another device.',
  request_too_large: 'It’s too large to sync. Shorten it, then try again.',
  validation_failed: 'Clearday couldn’t accept it as written. Discard it and write it again.',
  mail_not_connected: 'Connect Microsoft 365 in Settings, then try again.',
  mail_connection_expired: 'Reconnect Microsoft 365 in Settings, then try again.',
};
const DEFAULT_REJECTION_MESSAGE = 'Clearday couldn’t accept this change.';

export interface RejectedWritesProps {
  writes: RejectedWrite[];
  onRetry: (writeId: number) => void;
  onDiscard: (writeId: number) => void;
}

interface RejectedWritesSheetProps extends RejectedWritesProps {
  isVisible: boolean;
  onClose: () => void;
}

export function RejectedWritesSheet({
  writes,
  onRetry,
  onDiscard,
  isVisible,
  onClose,
}: RejectedWritesSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Changes not saved"
      subtitle="They’re only on this phone. Discarding one can’t be undone."
    >
      {writes.map(({ id, description, rejectionCode }) => (
        <Card key={id} style={styles.card}>
          <Text weight="semibold" numberOfLines={2}>
            {description}
          </Text>
          <Text color="mutedText">
            {REJECTION_MESSAGES[rejectionCode] ?? DEFAULT_REJECTION_MESSAGE}
          </Text>
          <View style={styles.actions}>
            <Button
              label="Discard"
              accessibilityLabel={`Discard: ${description}`}
              variant="danger"
              size="small"
              style={styles.action}
              onPress={() => onDiscard(id)}
            />
            <Button
              label="Retry"
              accessibilityLabel={`Retry: ${description}`}
              variant="tinted"
              size="small"
              style={styles.action}
              onPress={() => onRetry(id)}
            />
          </View>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  action: { flex: 1 },
});
