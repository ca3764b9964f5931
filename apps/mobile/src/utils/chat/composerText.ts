import type { StoredValue } from '@/database/storedValues';

/** The unsent text of a conversation's composer. New chats share one entry, whose id is null. */
export function getComposerTextEntry(conversationId: string | null): StoredValue<string> {
  return { key: `composerText:${conversationId ?? 'new'}`, defaultValue: '' };
}
