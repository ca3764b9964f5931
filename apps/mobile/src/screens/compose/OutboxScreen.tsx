import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Header, ListSkeleton, Screen } from '@/components/common';
import { OutgoingDraftCard } from '@/components/compose/OutgoingDraftCard';
import { spacing } from '@/constants/layout';
import { useOutgoingDrafts } from '@/hooks/compose/useDraftLists';
import type { RootScreenProps } from '@/navigation/types';

export function OutboxScreen({ navigation }: RootScreenProps<'Outbox'>) {
  const { drafts, isError, retry } = useOutgoingDrafts();

  function renderContent() {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!drafts) return <ListSkeleton variant="card" rowCount={3} />;
    if (drafts.length === 0) {
      return (
        <EmptyState
          illustration="mail"
          title="Nothing waiting"
          message="Messages stay here only until they’re sent, or while they need you."
        />
      );
    }
    return (
      <FlashList
        data={drafts}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {/* The key keeps a recycled card from carrying its open dialog to another draft. */}
            <OutgoingDraftCard key={item.id} draft={item} />
          </View>
        )}
      />
    );
  }

  return (
    <Screen header={<Header title="Outbox" onBack={navigation.goBack} />}>{renderContent()}</Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
