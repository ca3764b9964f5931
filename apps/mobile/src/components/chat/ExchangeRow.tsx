import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Exchange } from '@/types/chat';

import { FinishedReply } from './FinishedReply';
import { PendingReply } from './PendingReply';

interface ExchangeRowProps {
  exchange: Exchange;
  onShowMemories: (memoryIds: string[]) => void;
}

export const ExchangeRow = memo(function ExchangeRow({
  exchange,
  onShowMemories,
}: ExchangeRowProps) {
  const { colors } = useTheme();
  const { message, reply } = exchange;

  return (
    <View style={styles.row}>
      <View style={[styles.bubble, { backgroundColor: colors.primaryFill }]}>
        <Text variant="body" color="onPrimary" selectable>
          {message.content}
        </Text>
      </View>
      {reply && reply.status !== 'sending' ? (
        <FinishedReply exchange={exchange} reply={reply} onShowMemories={onShowMemories} />
      ) : (
        <PendingReply exchange={exchange} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.gradientCard,
    borderBottomRightRadius: spacing.xs,
  },
});
