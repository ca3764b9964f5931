import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useOpenCitation } from '@/hooks/chat/useOpenCitation';
import { useTheme } from '@/hooks/useTheme';
import type { Citation } from '@/types/chat';

const MARKER_SIZE = 18;

interface CitationMarkerProps {
  number: number;
  /** Undefined while the reply is written, because its sources arrive at the end. */
  citation?: Citation;
}

export function CitationMarker({ number, citation }: CitationMarkerProps) {
  const { colors } = useTheme();
  const openCitation = useOpenCitation();
  const style = [styles.marker, { backgroundColor: colors.primaryTint }];
  const label = (
    <Text variant="caption" weight="semibold" color="primaryText">
      {number}
    </Text>
  );
  if (!citation) return <View style={style}>{label}</View>;

  return (
    <Touchable
      aria-label={`Citation ${number}`}
      hitSlop={(MIN_TARGET_SIZE - MARKER_SIZE) / 2}
      onPress={() => openCitation(citation)}
      style={style}
    >
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
