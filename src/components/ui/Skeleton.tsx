import { View } from 'react-native';

import { listIndexes } from '@/domain/collections';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { RowGroup } from './Card';
import { HStack, VStack } from './Stack';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {listIndexes(rowCount).map((rowIndex) => (
          <HStack key={rowIndex} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <VStack gap="sm" isFlexible>
              <View style={[styles.line, { width: rowIndex % 2 === 0 ? '70%' : '55%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </VStack>
          </HStack>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  line: { height: 10, borderRadius: RADIUS.full, backgroundColor: colors.raised },
}));
