import { useNavigation } from '@react-navigation/native';

import { getCategoryIcon } from '@/components/finance/categoryIcons';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { FLOW_BY_KIND } from '@/domain/finance/categoryAmounts';
import { listCategories } from '@/domain/finance/categoryTree';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';

import { CategoryAmount } from './CategoryAmount';
import type { CategoryOverview } from './useCategoryOverview';

type Props = { overview: CategoryOverview; showsArchived: boolean; onToggleArchived(): void };

export function CategoryTreeFooter({
  overview: { tree, kind, amountsById },
  showsArchived,
  onToggleArchived,
}: Props) {
  const navigation = useNavigation();
  const formatAmounts = useAmountsFormatter();
  const isCompact = useIsCompactWindow();
  const amounts = amountsById.get(null) ?? [];
  const archivedCount = listCategories(tree, kind).filter(({ archived }) => archived).length;
  const openUncategorized = () =>
    navigation.navigate('TransactionList', {
      title: UNCATEGORIZED_LABEL,
      filter: { categoryId: null, flow: FLOW_BY_KIND[kind] },
      isCategorizing: true,
    });

  return (
    <VStack gap="md">
      <RowGroup>
        <Row
          title={UNCATEGORIZED_LABEL}
          subtitle={isCompact ? formatAmounts(amounts).join(' · ') : 'Categorise in bulk'}
          leading={<IconTile {...getCategoryIcon(null)} />}
          trailing={!isCompact && <CategoryAmount amounts={amounts} />}
          hasChevron
          onPress={openUncategorized}
        />
      </RowGroup>
      {archivedCount > 0 && (
        <TextButton
          label={`${showsArchived ? 'Hide' : 'Show'} ${archivedCount} archived`}
          onPress={onToggleArchived}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Hold and drag a category to reorder it, or drop it on another to put it inside.
      </Text>
    </VStack>
  );
}
