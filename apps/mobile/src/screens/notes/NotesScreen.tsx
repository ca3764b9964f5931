import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
  SearchField,
} from '@/components/common';
import { ConversationFilter } from '@/components/notes/ConversationFilter';
import { NoteCard } from '@/components/notes/NoteCard';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { spacing } from '@/constants/layout';
import { useDeleteNote } from '@/hooks/notes/useDeleteNote';
import { useNotesList } from '@/hooks/notes/useNotesList';
import { useRootNavigation } from '@/navigation/navigators';
import type { NoteSummary } from '@/types/notes';
import { formatNoteTitle } from '@/utils/notes';
import { formatCount } from '@/utils/text';

export function NotesScreen() {
  const navigation = useRootNavigation();
  const list = useNotesList();
  const deleteNote = useDeleteNote();
  const [menuNote, setMenuNote] = useState<NoteSummary | null>(null);

  const openNote = useCallback(
    (noteId: string) => navigation.navigate('NoteEditor', { noteId }),
    [navigation],
  );
  const createNote = () =>
    navigation.navigate('NoteEditor', { conversationId: list.conversationId });

  function renderContent() {
    if (list.hasFailed) return <ErrorState onRetry={list.reload} />;
    if (!list.notes || list.noteCount === undefined) return <ListSkeleton variant="card" />;
    if (list.noteCount === 0) {
      return (
        <CacheFallback skeleton="card">
          <EmptyState
            illustration="notes"
            title="No notes yet"
            message="Write one here, or save a reply from your assistant."
            action={{ label: 'Write a note', onPress: createNote }}
          />
        </CacheFallback>
      );
    }

    return (
      <>
        <View style={styles.search}>
          <SearchField
            placeholder="Search notes"
            value={list.searchText}
            onChangeText={list.changeSearchText}
          />
        </View>
        {list.links.length > 0 && (
          <ConversationFilter
            links={list.links}
            selectedId={list.conversationId}
            onSelect={list.selectConversation}
          />
        )}
        {list.notes.length === 0 ? (
          <EmptyState
            illustration="search"
            title="No matching notes"
            message="Check the spelling, or try fewer words."
          />
        ) : (
          <FlatList
            data={list.notes}
            keyExtractor={(note) => note.id}
            renderItem={({ item }) => (
              <NoteCard note={item} onPress={openNote} onLongPress={setMenuNote} />
            )}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onEndReached={list.loadMore}
            contentContainerStyle={styles.list}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Notes"
          subtitle={list.noteCount ? formatCount(list.noteCount, 'note') : undefined}
        >
          <IconButton icon="add" label="New note" variant="primary" onPress={createNote} />
        </Header>
      }
    >
      {renderContent()}
      {menuNote && (
        <ActionMenu
          isVisible
          title={formatNoteTitle(menuNote.title)}
          onClose={() => setMenuNote(null)}
          actions={[
            { label: 'Edit', icon: 'create-outline', onPress: () => openNote(menuNote.id) },
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void deleteNote({ noteId: menuNote.id }),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: 6 },
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: 6 },
});
