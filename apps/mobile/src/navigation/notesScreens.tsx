import { NoteEditorScreen } from '@/screens/notes/NoteEditorScreen';

import { Stack } from './navigators';

export type NotesParamList = {
  NoteEditor: { noteId?: string; conversationId?: string } | undefined;
};

export function renderNotesScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    </Stack.Group>
  );
}
