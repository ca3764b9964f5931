import { useState } from 'react';

import { useGetNotesOverviewQuery, useListNotesQuery } from '@/store/notesApi';

const PAGE_SIZE = 30;
const MAX_LINKED_NOTE_COUNT = 100;

export function useNotesList() {
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const [limit, setLimit] = useState(PAGE_SIZE);

  const { data: overview } = useGetNotesOverviewQuery();
  const links = overview?.links ?? [];
  // The selected conversation can lose its last note, or be deleted.
  const conversationId = links.find((link) => link.id === selectedId)?.id;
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
      if (notes?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    searchText,
    changeSearchText: (text: string) => {
      setSearchText(text);
      setLimit(PAGE_SIZE);
    },
    conversationId,
    selectConversation: (id: string | undefined) => {
      setSelectedId(id);
      setLimit(PAGE_SIZE);
    },
  };
}

/** Undefined while loading. */
export function useLinkedNotes(conversationId: string) {
  return useListNotesQuery({ conversationId, limit: MAX_LINKED_NOTE_COUNT }).currentData;
}
