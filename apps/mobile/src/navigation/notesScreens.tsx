export type NotesParamList = {
  NoteEditor: { noteId?: string; conversationId?: string } | undefined;
};

export function renderNotesScreens() {
  return null;
}
