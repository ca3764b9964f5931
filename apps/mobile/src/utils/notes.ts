export const MAX_NOTE_TITLE_LENGTH = 120;

export function formatNoteTitle(title: string): string {
  return title.trim() || 'Untitled note';
}

/** Cuts by code points, as the server counts, so that an emoji is never split. */
export function truncateNoteTitle(title: string): string {
  return Array.from(title.trim()).slice(0, MAX_NOTE_TITLE_LENGTH).join('');
}
