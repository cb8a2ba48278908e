import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { getCategoryIcon, SUBCATEGORY_TILE_SIZE } from '@/components/finance/categoryIcons';
import { CheckboxMark } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getBudgetPercent, type BudgetProgress } from '@/domain/finance/budgetProgress';
import type { CurrencyAmount } from '@/domain/money/currencyAmounts';
import { formatCount } from '@/domain/text';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import type { Selection } from '@/hooks/useSelection';
import { SPACING } from '@/theme';

import { CategoryAmount } from './CategoryAmount';
import { INDENT_WIDTH, type TreeRow } from './treeRows';

type Props = {
  row: TreeRow;
  amounts: readonly CurrencyAmount[] | undefined;
  budgetProgress: BudgetProgress | undefined;
  selection: Selection;
  onToggleExpanded(): void;
  onOpen(): void;
  onOpenMenu(): void;
};

/**
 * The name of a parent expands it. The name of a leaf, and a total at the end, opens the details.
 * In a compact window the total goes below the name, so that the name has the row's width.
 */
export function CategoryRow({
  row,
  amounts = [],
  budgetProgress,
  selection,
  onToggleExpanded,
  onOpen,
  onOpenMenu,
}: Props) {
  const { formatAmount } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const { category, childCount, isExpanded } = row;
  const { id, name, depth, archived } = category;
  const isCompact = useIsCompactWindow();
  const { isSelecting } = selection;
  const isSelected = selection.selectedIds.includes(id);
  const isParent = childCount > 0;
  const chevron = isExpanded ? ChevronUp : ChevronDown;

  function getSubtitle(): string | undefined {
    if (archived) return 'Archived';
    if (depth > 0) return undefined;
    if (!budgetProgress)
      return isParent ? formatCount(childCount, 'subcategory', 'subcategories') : undefined;
    const amountText = formatAmount(budgetProgress.amountMinor, budgetProgress.budget.currency, {
      fraction: 'auto',
    });
    return `${getBudgetPercent(budgetProgress)}% of ${amountText} budget`;
  }

  function getCompactSubtitle(): string {
    const usageText = budgetProgress && `${getBudgetPercent(budgetProgress)}% used`;
    return [...formatAmounts(amounts), archived ? 'Archived' : usageText]
      .filter(Boolean)
      .join(' · ');
  }

  function getPressProps() {
    if (isSelecting)
      return {
        role: 'checkbox',
        'aria-checked': isSelected,
        onPress: () => selection.toggleSelected(id),
      } as const;
    return isParent
      ? { 'aria-expanded': isExpanded, onPress: onToggleExpanded }
      : { onPress: onOpen };
  }

  const subtitle = isCompact ? getCompactSubtitle() : getSubtitle();
  return (
    <HStack isFlexible>
      <Touchable
        aria-label={name}
        accessibilityHint={subtitle}
        {...getPressProps()}
        style={[styles.body, { paddingLeft: SPACING.lg + depth * INDENT_WIDTH }]}
      >
        {isSelecting && <CheckboxMark isChecked={isSelected} />}
        <IconTile
          {...getCategoryIcon(category)}
          size={depth > 0 ? SUBCATEGORY_TILE_SIZE : undefined}
        />
        <VStack isFlexible>
          <HStack gap="xs">
            <Text
              variant="rowTitle"
              weight={depth > 0 ? 'medium' : 'semibold'}
              color={archived ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </Text>
            {isParent && !isSelecting && <Icon icon={chevron} size={16} />}
          </HStack>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </VStack>
      </Touchable>
      {isSelecting ? (
        isParent && (
          <IconButton
            icon={chevron}
            size={18}
            label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
            onPress={onToggleExpanded}
          />
        )
      ) : (
        <>
          {!isCompact && (
            <Touchable
              aria-label={`${name} details, ${formatAmounts(amounts).join(', ')}`}
              onPress={onOpen}
              style={styles.amount}
            >
              <CategoryAmount amounts={amounts} isMuted={depth > 0} />
            </Touchable>
          )}
          <IconButton
            icon={Ellipsis}
            size={18}
            label={`Actions for ${name}`}
            onPress={onOpenMenu}
          />
        </>
      )}
    </HStack>
  );
}

export function AddSubcategoryRow({
  parentName,
  onPress,
}: {
  parentName: string;
  onPress(): void;
}) {
  return (
    <Touchable
      aria-label={`Add subcategory to ${parentName}`}
      onPress={onPress}
      style={[styles.body, styles.addRow]}
    >
      <View style={styles.addIcon}>
        <Icon icon={Plus} color="accent" size={18} />
      </View>
      <Text variant="tab" weight="semibold" color="accent">
        Add subcategory
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  name: { flexShrink: 1 },
  amount: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACING.sm },
  addRow: { paddingLeft: SPACING.lg + INDENT_WIDTH },
  addIcon: { width: SUBCATEGORY_TILE_SIZE, alignItems: 'center' },
});
