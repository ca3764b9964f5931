import type { NoteSyncState } from '@/types/notes';

export const CONFLICT_COPY_LABEL = 'Conflict copy';

export const SYNC_STATE_LABELS: Record<NoteSyncState, string> = {
  synced: 'Saved',
  pending: 'Saved on this phone',
  rejected: 'Couldn’t sync',
};
