import { StyleSheet, View } from 'react-native';

import { ConversationList } from '@/components/chat/ConversationList';
import { YourDayCard } from '@/components/chat/YourDayCard';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
  SearchField,
} from '@/components/common';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { spacing } from '@/constants/layout';
import { useConversationList } from '@/hooks/chat/useConversationList';
import { useProfile } from '@/hooks/useAccount';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useRootNavigation } from '@/navigation/navigators';
import { formatGreeting } from '@/utils/chat/yourDay';

export function ChatListScreen() {
  const navigation = useRootNavigation();
  const profile = useProfile();
  const now = useCurrentMinute();
  const list = useConversationList();
  const conversations = list.conversations ?? [];
  const isSearching = list.searchText.trim() !== '';
  const startChat = () => navigation.navigate('Conversation');

  function renderEmptyState() {
    if (list.hasFailed) return <ErrorState onRetry={list.reload} />;
    if (!list.conversations) return <ListSkeleton />;
    if (isSearching) {
      return (
        <EmptyState
          illustration="search"
          title="No matching conversations"
          message="Check the spelling, or try fewer words."
        />
      );
    }
    return (
      <CacheFallback skeleton="text">
        <EmptyState
          illustration="chat"
          title="Start your first conversation"
          message="Ask a question, draft a message or get a task done."
          action={{ label: 'Start a chat', onPress: startChat }}
        />
      </CacheFallback>
    );
  }

  return (
    <Screen
      header={
        <Header title="Chat" subtitle={profile && formatGreeting(profile.displayName, now)}>
          <IconButton icon="add" label="New chat" variant="primary" onPress={startChat} />
        </Header>
      }
    >
      {(conversations.length > 0 || list.searchText !== '') && (
        <View style={styles.search}>
          <SearchField
            placeholder="Search conversations"
            value={list.searchText}
            onChangeText={list.changeSearchText}
          />
        </View>
      )}
      <ConversationList
        conversations={conversations}
        searchText={list.searchText}
        now={now}
        header={isSearching ? null : <YourDayCard now={now} />}
        emptyState={renderEmptyState()}
        onEndReached={list.loadMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
