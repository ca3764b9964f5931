import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Divider } from './Divider';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a ListGroup, for a virtualized list. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.md },
});
