import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { MailConnectionBanner } from '@/components/account/MailConnectionBanner';
import { MailConnectPrompt } from '@/components/account/MailConnectPrompt';
import { ErrorState, Header, IconButton, ListSkeleton, Screen } from '@/components/common';
import { OutboxBanner } from '@/components/compose/OutboxBanner';
import { InboxEmptyState } from '@/components/mail/InboxEmptyState';
import { InboxHeader } from '@/components/mail/InboxHeader';
import { InboxSegments } from '@/components/mail/InboxSegments';
import { SelectionBar } from '@/components/mail/SelectionBar';
import { SenderRuleOffer, type ThreadMove } from '@/components/mail/SenderRuleOffer';
import { ThreadList } from '@/components/mail/ThreadList';
import { TodayStrip } from '@/components/mail/TodayStrip';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { spacing } from '@/constants/layout';
import { useMailRefresh } from '@/hooks/mail/useMailRefresh';
import { useThreadList } from '@/hooks/mail/useThreadList';
import { useThreadSelection } from '@/hooks/mail/useThreadSelection';
import { useMailConnectionStatus } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';
import type { InboxSegment, Thread, TriageGroup } from '@/types/mail';

export function InboxScreen() {
  const { colors } = useTheme();
  const [segment, setSegment] = useState<InboxSegment>('needs_action');
  const [lastMove, setLastMove] = useState<ThreadMove | null>(null);
  const connectionStatus = useMailConnectionStatus();
  const { isRefreshing, refresh } = useMailRefresh();
  const { page, isError, retry, loadMore } = useThreadList(segment);
  const selection = useThreadSelection(page?.threads ?? []);
  const recordMove = useCallback(
    (thread: Thread, group: TriageGroup) => setLastMove({ threadId: thread.id, group }),
    [],
  );
  const clearMove = useCallback(() => setLastMove(null), []);
  useFocusEffect(clearMove);

  function changeSegment(nextSegment: InboxSegment) {
    selection.stopSelecting();
    clearMove();
    setSegment(nextSegment);
  }

  function renderStrip() {
    if (selection.selectedIds) {
      return (
        <SelectionBar threads={selection.selectedThreads} onFinished={selection.stopSelecting} />
      );
    }
    if (lastMove) {
      return <SenderRuleOffer move={lastMove} fallback={<TodayStrip />} onDismiss={clearMove} />;
    }
    return connectionStatus && <TodayStrip />;
  }

  if (connectionStatus === 'none') {
    return (
      <Screen header={<Header title="Inbox" />}>
        <OutboxBanner />
        <MailConnectPrompt />
      </Screen>
    );
  }

  const header = selection.selectedIds ? (
    <Header title={`${selection.selectedThreads.length} selected`} subtitle="Tap threads to select">
      <IconButton
        icon="close"
        label="Stop selecting"
        variant="filled"
        onPress={selection.stopSelecting}
      />
    </Header>
  ) : (
    <InboxHeader
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      onSelect={selection.startSelecting}
    />
  );

  return (
    <Screen header={header}>
      <MailConnectionBanner />
      <OutboxBanner />
      <View style={styles.controls}>
        {renderStrip()}
        <InboxSegments segment={segment} onChange={changeSegment} />
      </View>
      {!page && (isError ? <ErrorState onRetry={retry} /> : <ListSkeleton variant="avatar" />)}
      {page && (
        <ThreadList
          threads={page.threads}
          list={page.list}
          selectedIds={selection.selectedIds}
          emptyState={
            <CacheFallback>
              <InboxEmptyState list={page.list} />
            </CacheFallback>
          }
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={colors.mutedText}
              colors={[colors.primary]}
            />
          }
          onToggle={selection.toggleThread}
          onMoved={recordMove}
          onEndReached={loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
