import { useState } from 'react';

import { useGetNotesOverviewQuery, useListNotesQuery } from '@/store/notesApi';

import { usePageLimit } from '../usePageLimit';

const PAGE_SIZE = 30;
const MAX_LINKED_NOTE_COUNT = 100;

export function useNotesList() {
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();

  const { data: overview } = useGetNotesOverviewQuery();
  const links = overview?.links ?? [];
  // The selected conversation can lose its last note, or be deleted.
  const conversationId = links.find((link) => link.id === selectedId)?.id;
  const { limit, addPage } = usePageLimit(PAGE_SIZE, `${conversationId}:${searchText}`);
  const {
    data: notes,
    isError,
    refetch,
  } = useListNotesQuery({ searchText, conversationId, limit });

  return {
    notes,
    noteCount: overview?.noteCount,
    links,
    hasFailed: isError,
    reload: () => void refetch(),
    loadMore: () => {
      if (notes?.length === limit) addPage();
    },
    searchText,
    changeSearchText: setSearchText,
    conversationId,
    selectConversation: setSelectedId,
  };
}

/** Undefined while loading. */
export function useLinkedNotes(conversationId: string) {
  return useListNotesQuery({ conversationId, limit: MAX_LINKED_NOTE_COUNT }).currentData;
}
