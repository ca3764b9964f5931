import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { EmailItem } from '@/types/feed';
import { formatDayLabel } from '@/utils/dates';

const MAX_LINE_COUNT = 40;

interface OriginalPreviewProps {
  original: EmailItem;
}

/** For reference while writing. The server quotes the whole original when it sends. */
export function OriginalPreview({ original }: OriginalPreviewProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.quote, { borderLeftColor: colors.border }]}>
      <Text variant="caption" weight="medium" color="mutedText">
        {`${original.fromName} · ${formatDayLabel(original.receivedAt)}`}
      </Text>
      <Text selectable color="mutedText" numberOfLines={MAX_LINE_COUNT}>
        {original.uniqueBodyText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: spacing.xs, paddingLeft: spacing.md, borderLeftWidth: 3 },
});
