import { useState } from 'react';

/** The row limit of the list that `listKey` identifies. Another key starts at one page again. */
export function usePageLimit(pageSize: number, listKey: string) {
  const [paging, setPaging] = useState({ listKey, limit: pageSize });
  const limit = paging.listKey === listKey ? paging.limit : pageSize;
  return { limit, addPage: () => setPaging({ listKey, limit: limit + pageSize }) };
}
