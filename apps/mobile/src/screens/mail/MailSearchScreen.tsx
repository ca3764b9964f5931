import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, IconButton, Screen, SearchField } from '@/components/common';
import { ThreadList } from '@/components/mail/ThreadList';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { spacing } from '@/constants/layout';
import { useThreadSearch } from '@/hooks/mail/useThreadList';
import type { RootScreenProps } from '@/navigation/types';

export function MailSearchScreen({ navigation }: RootScreenProps<'MailSearch'>) {
  const [query, setQuery] = useState('');
  const { page, isError, retry, loadMore } = useThreadSearch(query.trim());

  const header = (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.field}>
        <SearchField autoFocus placeholder="Search mail" value={query} onChangeText={setQuery} />
      </View>
    </View>
  );
  const emptyState = page?.query ? (
    <CacheFallback>
      <EmptyState
        illustration="search"
        title="No results"
        message="Nothing from the last 30 days matches. Try fewer or different words."
      />
    </CacheFallback>
  ) : (
    <EmptyState
      illustration="search"
      title="Search your mail"
      message="Find it by sender, subject or text, even offline."
    />
  );

  return (
    <Screen header={header}>
      {isError ? (
        <ErrorState onRetry={retry} />
      ) : (
        <ThreadList
          threads={page?.threads ?? []}
          list="search"
          scrollKey={page?.query}
          emptyState={emptyState}
          onEndReached={loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
