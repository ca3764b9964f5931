import type { OutboxSummary } from '@/database/outbox';
import {
  useDiscardWriteMutation,
  useGetOutboxSummaryQuery,
  useRetryWriteMutation,
} from '@/store/syncApi';

import { useDraftCounts } from './compose/useDraftLists';

const EMPTY_SUMMARY: OutboxSummary = { pendingCount: 0, rejectedWrites: [] };

export function useOutbox() {
  const { data: summary = EMPTY_SUMMARY } = useGetOutboxSummaryQuery();
  const [retryWrite] = useRetryWriteMutation();
  const [discardWrite] = useDiscardWriteMutation();

  return {
    ...summary,
    retryWrite: (writeId: number) => void retryWrite(writeId),
    discardWrite: (writeId: number) => void discardWrite(writeId),
  };
}

/** Everything that signing out would erase before the server has it. */
export function useUnsentCount(): number {
  const { pendingCount, rejectedWrites } = useOutbox();
  const { draftCount } = useDraftCounts();
  return pendingCount + rejectedWrites.length + draftCount;
}
