import { StyleSheet, View } from 'react-native';

import { Banner, Chip } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useReplyStream } from '@/hooks/chat/useReplyStream';
import { useRetryReply } from '@/hooks/chat/useRetryReply';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { Exchange } from '@/types/chat';
import { formatOngoingActivity, formatQueuedMessage } from '@/utils/chat/replyLabels';

import { ActivityLine } from './ActivityLine';
import { Markdown } from './Markdown';
import { TypingIndicator } from './TypingIndicator';

/** Everything between Send and the end of the reply. */
export function PendingReply({ exchange }: { exchange: Exchange }) {
  const isOnline = useIsOnline();
  const retryReply = useRetryReply(exchange);
  const { content, activities } = useReplyStream(exchange);
  const hasStarted = exchange.reply !== null || content !== '';
  const writeStatus = exchange.write?.status;

  if (writeStatus === 'rejected') {
    return (
      <Banner
        isInset
        tone="error"
        message="This message wasn’t sent."
        action={{ label: 'Retry', onPress: retryReply }}
        style={styles.reply}
      />
    );
  }

  const queuedLabel = formatQueuedMessage(writeStatus, isOnline);
  if (!hasStarted && queuedLabel) {
    return (
      <View style={styles.queued}>
        <Chip label={queuedLabel} icon="cloud-upload-outline" tone="warning" />
      </View>
    );
  }

  const label = isOnline
    ? formatOngoingActivity(activities, content !== '')
    : 'The reply continues when you’re online';
  return (
    <View style={styles.reply}>
      <ActivityLine label={label} isLive />
      {content !== '' && <Markdown text={content} />}
      {isOnline && <TypingIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: 10, marginTop: spacing.lg },
  queued: { alignItems: 'flex-end', marginTop: spacing.sm },
});
