import { Button, ListSkeleton, Sheet } from '@/components/common';
import { useLinkedNotes } from '@/hooks/notes/useNotesList';
import { useRootNavigation } from '@/navigation/navigators';
import type { NotesParamList } from '@/navigation/notesScreens';
import { formatCount } from '@/utils/text';

import { NoteCard } from './NoteCard';

interface LinkedNotesSheetProps {
  conversationId: string;
  isVisible: boolean;
  onClose: () => void;
}

function formatSubtitle(noteCount: number): string {
  return noteCount === 0
    ? 'None yet. Write one, or save a reply as a note.'
    : `${formatCount(noteCount, 'note')} from this conversation.`;
}

export function LinkedNotesSheet({ conversationId, isVisible, onClose }: LinkedNotesSheetProps) {
  const navigation = useRootNavigation();
  const notes = useLinkedNotes(conversationId);

  function openEditor(params: NotesParamList['NoteEditor']) {
    onClose();
    navigation.navigate('NoteEditor', params);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Linked notes"
      subtitle={notes && formatSubtitle(notes.length)}
    >
      {!notes && <ListSkeleton variant="card" rowCount={1} />}
      {notes?.map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          hidesConversation
          onPress={(noteId) => openEditor({ noteId })}
        />
      ))}
      <Button
        label="New note"
        icon="add"
        variant="tinted"
        onPress={() => openEditor({ conversationId })}
      />
    </Sheet>
  );
}
