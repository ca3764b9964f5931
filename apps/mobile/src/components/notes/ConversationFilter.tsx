import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { NoteLink } from '@/types/notes';

const MAX_CHIP_WIDTH = 200;

interface ConversationFilterProps {
  links: NoteLink[];
  selectedId: string | undefined;
  onSelect: (conversationId: string | undefined) => void;
}

export function ConversationFilter({ links, selectedId, onSelect }: ConversationFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label="Filter by conversation" style={styles.chips}>
        {[{ id: undefined, title: 'All' }, ...links].map(({ id, title }) => (
          <View key={id ?? title} style={styles.chip}>
            <Chip
              label={title}
              tone="neutral"
              size="medium"
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding holds the chips' hit area, which a scroll view would clip.
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
