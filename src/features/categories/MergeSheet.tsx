import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getCategoryIcon } from '@/components/finance/categoryIcons';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Category } from '@/domain/finance/category';
import { isValidTarget, type CategoryRemoval } from '@/domain/finance/removalEdits';
import { formatList } from '@/domain/text';
import { useCategoryTree } from '@/hooks/useFinance';
import { SIZES, SPACING } from '@/theme';

import { RemovalEffects } from './RemovalEffects';
import { useRemovalPreview } from './useRemovalPreview';

const MAX_TILE_COUNT = 2;

function MergeSide({ categories, caption }: { categories: readonly Category[]; caption: string }) {
  return (
    <Card style={styles.side}>
      <HStack gap="xs" justify="center">
        {categories.slice(0, MAX_TILE_COUNT).map((category) => (
          <IconTile key={category.id} {...getCategoryIcon(category)} size={SIZES.touchTarget} />
        ))}
      </HStack>
      <VStack>
        <Text variant="rowTitle" align="center" numberOfLines={3}>
          {formatList(categories.map(({ name }) => name))}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      </VStack>
    </Card>
  );
}

type Merge = Omit<CategoryRemoval, 'action'> & { targetId: string };
type Props = { initialMerge: Merge; onClose(removal?: CategoryRemoval): void };

export function MergeSheet({ initialMerge, onClose }: Props) {
  const tree = useCategoryTree().data;
  const [merge, setMerge] = useState(initialMerge);
  const removal = { ...merge, action: 'merge' } as const;
  const query = useRemovalPreview(removal);
  // Stored rows, so the sources keep their names while the sheet closes after the merge.
  const listStored = (ids: readonly string[]) =>
    ids.flatMap((id) => tree?.storedById.get(id) ?? []);
  const sources = listStored(merge.sourceIds);
  const targets = listStored([merge.targetId]);
  const reversed = sources.length === 1 &&
    sources[0] && {
      ...removal,
      sourceIds: [merge.targetId],
      targetId: sources[0].id,
      keptBudgets: {},
    };

  return (
    <Sheet
      title="Merge categories"
      footnote="You can undo this from Recent changes."
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label={`Merge into ${targets[0]?.name ?? ''}`}
            isFlexible
            isDisabled={!query.isSuccess}
            onPress={() => onClose(removal)}
          />
        </>
      }
    >
      <HStack gap="sm">
        <MergeSide categories={sources} caption={sources.length === 1 ? 'Goes away' : 'Go away'} />
        {tree && reversed && isValidTarget(tree, reversed, reversed.targetId) ? (
          <RowGroup>
            <IconButton
              icon={ArrowLeftRight}
              size={18}
              label="Swap direction"
              onPress={() => setMerge(reversed)}
            />
          </RowGroup>
        ) : (
          <Icon icon={ArrowRight} />
        )}
        <MergeSide categories={targets} caption="Stays" />
      </HStack>
      <RemovalEffects
        query={query}
        removal={removal}
        onChangeKeptBudgets={(keptBudgets) => setMerge({ ...merge, keptBudgets })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignSelf: 'stretch', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
