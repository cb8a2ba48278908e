import type { UseQueryResult } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RecordNotFoundError } from '@/database/readRecords';
import { useBottomInset } from '@/hooks/useBottomInset';
import { SPACING } from '@/theme';

import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** For use inside a container that has its own padding. */
  isInline?: boolean;
  children(data: Data): ReactNode;
};

/** Shows a skeleton while `query` loads, and an error with Retry when it fails. */
export function QueryView<Data>({ query, isInline = false, children }: Props<Data>) {
  const bottomInset = useBottomInset();
  if (query.error instanceof RecordNotFoundError) {
    return (
      <EmptyState
        icon={Trash2}
        color="textSecondary"
        title="This has been deleted"
        hint="Look in Settings, under Recently deleted."
      />
    );
  }
  if (query.isError) {
    const errorState = <ErrorState onRetry={query.refetch} />;
    if (isInline) return errorState;
    return (
      <ScrollView contentContainerStyle={[styles.error, { paddingBottom: bottomInset }]}>
        {errorState}
      </ScrollView>
    );
  }
  if (query.isPending) {
    return (
      <View style={!isInline && styles.skeleton}>
        <Skeleton />
      </View>
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ error: { flexGrow: 1 }, skeleton: { padding: SPACING.lg } });
