import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { type RefreshControlProps, ScrollView, StyleSheet } from 'react-native';

import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useRootNavigation } from '@/navigation/navigators';
import type { Thread, ThreadListItem } from '@/types/mail';

import { ThreadRow, type ThreadRowProps } from './ThreadRow';

interface ThreadListProps extends Pick<ThreadRowProps, 'list' | 'onMoved'> {
  threads: ThreadListItem[];
  emptyState: ReactElement;
  /** The list returns to its top when this changes. */
  scrollKey?: string;
  selectedIds?: ReadonlySet<string> | null;
  refreshControl?: ReactElement<RefreshControlProps>;
  onToggle?: (thread: Thread) => void;
  onEndReached: () => void;
}

export function ThreadList(props: ThreadListProps) {
  const { threads, list, scrollKey = list, selectedIds, refreshControl, onToggle, onMoved } = props;
  const navigation = useRootNavigation();
  const listRef = useRef<FlashListRef<ThreadListItem>>(null);
  const now = useCurrentMinute();

  const openThread = useCallback(
    (thread: Thread) => {
      const group = list === 'needs_action' || list === 'fyi' ? list : undefined;
      navigation.navigate('Thread', { threadId: thread.id, group });
    },
    [list, navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  if (threads.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.empty}
      >
        {props.emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={threads}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => (
        <ThreadRow
          thread={item}
          list={list}
          now={now}
          isChecked={selectedIds?.has(item.id)}
          onPress={selectedIds && onToggle ? onToggle : openThread}
          onLongPress={onToggle}
          onMoved={onMoved}
        />
      )}
      // With the default, new mail and an undone row would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
