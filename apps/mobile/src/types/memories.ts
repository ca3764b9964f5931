import type { Memory } from './feed';

export interface MemoryListItem extends Memory {
  /** Null if the user added the fact, or has deleted its conversation. */
  sourceTitle: string | null;
}

export interface MemoryFilter {
  searchText?: string;
  ids?: string[];
}
