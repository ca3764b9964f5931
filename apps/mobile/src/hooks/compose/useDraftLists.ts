import { useListEditableDraftsQuery, useListOutgoingDraftsQuery } from '@/store/composeApi';

export function useEditableDrafts() {
  const { data: drafts, isError, refetch } = useListEditableDraftsQuery();
  return { drafts, isError, retry: () => void refetch() };
}

export function useOutgoingDrafts() {
  const { data: drafts, isError, refetch } = useListOutgoingDraftsQuery();
  return { drafts, isError, retry: () => void refetch() };
}

/** For the mailbox menu. */
export function useDraftCounts(): { draftCount: number; outboxCount: number } {
  return {
    draftCount: useEditableDrafts().drafts?.length ?? 0,
    outboxCount: useOutgoingDrafts().drafts?.length ?? 0,
  };
}
