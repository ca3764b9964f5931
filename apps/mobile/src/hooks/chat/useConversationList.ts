import { useState } from 'react';

import { useListConversationsQuery } from '@/store/chatApi';

const PAGE_SIZE = 30;

export function useConversationList() {
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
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
      if (conversations?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    searchText,
    changeSearchText: (text: string) => {
      setSearchText(text);
      setLimit(PAGE_SIZE);
    },
  };
}
