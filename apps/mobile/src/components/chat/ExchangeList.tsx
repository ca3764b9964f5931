import { FlashList } from '@shopify/flash-list';
import { type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common';
import { MemoriesUsedSheet } from '@/components/memories/MemoriesUsedSheet';
import { radii, shadows, spacing } from '@/constants/layout';
import { useFollowScroll } from '@/hooks/chat/useFollowScroll';
import { useTheme } from '@/hooks/useTheme';
import type { Exchange } from '@/types/chat';

import { ExchangeRow } from './ExchangeRow';

/** FlashList opens at the top of an item, so an empty last item makes it open at the very end. */
const END_ITEM = { id: 'end' };

type ListItem = Exchange | typeof END_ITEM;

export interface ExchangeListHandle {
  scrollToLatest(): void;
}

interface ExchangeListProps {
  ref: Ref<ExchangeListHandle>;
  /** Oldest first, and not empty. */
  exchanges: Exchange[];
  onStartReached: () => void;
}

export function ExchangeList({ ref, exchanges, onStartReached }: ExchangeListProps) {
  const { colors } = useTheme();
  const { listRef, isFollowing, handleScroll, handleResize, resumeFollowing } =
    useFollowScroll<ListItem>();
  const items = useMemo(() => [...exchanges, END_ITEM], [exchanges]);
  const [initialIndex] = useState(exchanges.length);
  const [shownMemoryIds, setShownMemoryIds] = useState<string[] | null>(null);
  useImperativeHandle(ref, () => ({ scrollToLatest: resumeFollowing }));

  return (
    <View onLayout={handleResize} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="exchange-list"
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item === END_ITEM ? 'end' : 'exchange')}
        renderItem={({ item }) =>
          'message' in item ? (
            <ExchangeRow exchange={item} onShowMemories={setShownMemoryIds} />
          ) : (
            <View style={styles.end} />
          )
        }
        initialScrollIndex={initialIndex}
        tabIndex={0}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
      />
      {!isFollowing && (
        <View
          style={[styles.jumpButton, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          <IconButton icon="arrow-down" label="Jump to latest" onPress={resumeFollowing} />
        </View>
      )}
      {shownMemoryIds && (
        <MemoriesUsedSheet
          isVisible
          memoryIds={shownMemoryIds}
          onClose={() => setShownMemoryIds(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  end: { height: spacing.sm },
  jumpButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
