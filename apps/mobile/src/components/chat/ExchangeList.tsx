import { FlashList } from '@shopify/flash-list';
import { type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common';
import { MemoriesUsedSheet } from '@/components/memories/MemoriesUsedSheet';
import { radii, shadows, spacing } from '@/constants/layout';
import { useFollowScroll } from '@/hooks/chat/useFollowScroll';
import { useTheme } from '@/hooks/useTheme';
import type { Exchange } from '@/types/chat';

import { ExchangeRow } from './ExchangeRow';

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
    useFollowScroll<Exchange>();
  const [initialIndex] = useState(exchanges.length - 1);
  const [shownMemoryIds, setShownMemoryIds] = useState<string[] | null>(null);
  useImperativeHandle(ref, () => ({ scrollToLatest: resumeFollowing }));

  return (
    <View onLayout={handleResize} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="exchange-list"
        data={exchanges}
        keyExtractor={(exchange) => exchange.id}
        renderItem={({ item }) => (
          <ExchangeRow exchange={item} onShowMemories={setShownMemoryIds} />
        )}
        initialScrollIndex={initialIndex}
        tabIndex={0}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={[styles.jumpButton, { backgroundColor: colors.card }]}>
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
  content: { paddingBottom: spacing.sm },
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
