import { StyleSheet } from 'react-native';

import {
  EmptyState,
  ErrorState,
  Header,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/components/common';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { spacing } from '@/constants/layout';
import { useOpenedNote } from '@/hooks/notes/useOpenedNote';
import type { RootScreenProps } from '@/navigation/types';

export function NoteEditorScreen({ navigation, route }: RootScreenProps<'NoteEditor'>) {
  const { noteId, conversationId } = route.params ?? {};
  const { openedNote, hasFailed, reload } = useOpenedNote(noteId, conversationId);

  if (openedNote) {
    return (
      <NoteEditor
        key={openedNote.edit.id}
        openedNote={openedNote}
        isNew={!noteId}
        onOutdated={reload}
      />
    );
  }

  function renderContent() {
    if (hasFailed) return <ErrorState onRetry={reload} />;
    if (openedNote === null) {
      return (
        <EmptyState
          illustration="notes"
          title="Note not found"
          message="It was deleted, or it hasn’t reached this phone yet."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="60%" height={20} />
        <Skeleton width="100%" />
        <Skeleton width="85%" />
      </SkeletonGroup>
    );
  }

  return (
    <Screen header={<Header title={noteId ? 'Note' : 'New note'} onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
