import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: ListGroupProps) {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md },
});
