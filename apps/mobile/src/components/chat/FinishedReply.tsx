import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useRetryReply } from '@/hooks/chat/useRetryReply';
import type { Exchange } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';
import { formatFinishedActivity, formatReplyFailure } from '@/utils/chat/replyLabels';

import { ActivityLine } from './ActivityLine';
import { Markdown } from './Markdown';
import { ProposalCard } from './ProposalCard';
import { ReplyActions } from './ReplyActions';
import { SourceCards } from './SourceCards';

interface FinishedReplyProps {
  exchange: Exchange;
  reply: ChatMessage;
  onShowMemories: (memoryIds: string[]) => void;
}

export function FinishedReply({ exchange, reply, onShowMemories }: FinishedReplyProps) {
  const retryAction = { label: 'Retry', onPress: useRetryReply(exchange) };
  const hasFailed = reply.status === 'failed';

  return (
    <View style={styles.reply}>
      <ActivityLine label={formatFinishedActivity(reply)} />
      {reply.content !== '' && <Markdown text={reply.content} citations={reply.citations} />}
      <SourceCards citations={reply.citations} />
      {reply.proposals.map((proposal) => (
        <ProposalCard key={proposal.id} reply={reply} proposal={proposal} />
      ))}
      {hasFailed && (
        <Banner
          isInset
          tone="error"
          message={formatReplyFailure(reply.errorCode)}
          action={retryAction}
        />
      )}
      {reply.isStopped && (
        <Banner
          isInset
          tone="neutral"
          icon="stop-circle-outline"
          message="You stopped this reply."
          action={retryAction}
        />
      )}
      {!hasFailed && (
        <ReplyActions question={exchange.message} reply={reply} onShowMemories={onShowMemories} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: 10, marginTop: spacing.lg },
});
