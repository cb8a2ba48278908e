import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { RecordNotFoundError } from '@/database/readRecords';

/** Closes a detail screen once the record that `query` had loaded no longer exists. */
export function useGoBackWhenDeleted({ data, error, isFetching }: UseQueryResult): void {
  const navigation = useNavigation();
  const isDeleted = data !== undefined && error instanceof RecordNotFoundError && !isFetching;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
}
