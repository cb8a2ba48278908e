import { useId } from 'react';

import type { CategoryRemoval } from '@/domain/finance/removalEdits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { previewCategoryRemoval } from '@/services/finance/categoryRemoval';

/** A refused removal is the query's error. */
export function useRemovalPreview(removal: CategoryRemoval, isEnabled = true) {
  return useDatabaseQuery({
    // No topics: once the removal is applied, the closing sheet must not replan it and show an error.
    key: ['removalPreview', useId(), removal],
    topics: [],
    keepsPreviousData: true,
    isEnabled,
    read: (db) => previewCategoryRemoval(db, removal),
  });
}
