import { useState } from 'react';

import { usePageLimit } from '@/hooks/usePageLimit';
import { useListConversationsQuery } from '@/store/chatApi';

const PAGE_SIZE = 30;

export function useConversationList() {
  const [searchText, setSearchText] = useState('');
  const { limit, addPage } = usePageLimit(PAGE_SIZE, searchText);
  const {
    data: conversations,
    isError,
    refetch,
  } = useListConversationsQuery({ searchText, limit });

  return {
    conversations,
    hasFailed: isError,
    reload: () => void refetch(),
    loadMore: () => {
      if (conversations?.length === limit) addPage();
    },
    searchText,
    changeSearchText: setSearchText,
  };
}
