import { useState } from 'react';

const PAGE_SIZE = 50;

/** A growing LIMIT for a list. It returns to one page when `resetKey` changes. */
export function usePageLimit(resetKey: string = '') {
  const [state, setState] = useState({ resetKey, limit: PAGE_SIZE });
  const limit = state.resetKey === resetKey ? state.limit : PAGE_SIZE;
  return {
    limit,
    /** Adds a page, unless `loadedCount` shows that the last read returned every row. */
    loadNextPage(loadedCount: number) {
      if (loadedCount >= limit) setState({ resetKey, limit: limit + PAGE_SIZE });
    },
  };
}
