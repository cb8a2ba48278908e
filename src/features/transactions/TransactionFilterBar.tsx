import Search from 'lucide-react-native/icons/search';

import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { useDateRangePicker } from '@/components/finance/useDateRangePicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Toolbar } from '@/components/ui/Screen';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { findCategory } from '@/domain/finance/categoryTree';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { TRANSACTION_TYPE_LABELS, TRANSACTION_TYPE_OPTIONS } from '@/domain/finance/transaction';
import type { TransactionFilter } from '@/domain/finance/transactionFilter';
import { useToday } from '@/hooks/useClock';
import { useAccounts, useCategoryTree } from '@/hooks/useFinance';

import { ChipScroller } from './ChipScroller';

type Props = {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
  onToggleSearch(): void;
};

type FilterChip<Key extends keyof TransactionFilter> = {
  name: string;
  valueLabel: string | undefined;
  pickValue(): Promise<TransactionFilter[Key]>;
};

export function TransactionFilterBar({ filter, onChange, onToggleSearch }: Props) {
  const today = useToday();
  const pickRange = useDateRangePicker();
  const pickAccount = useAccountPicker();
  const pickCategory = useCategoryPicker();
  const pickOption = useOptionPicker();
  const tree = useCategoryTree().data;
  const account = useAccounts().data?.find(({ id }) => id === filter.accountId);
  const category = tree && findCategory(tree, filter.categoryId ?? null);

  function renderChip<Key extends keyof TransactionFilter>(
    key: Key,
    { name, valueLabel = name, pickValue }: FilterChip<Key>,
  ) {
    const isActive = filter[key] !== undefined;
    return (
      <Chip
        label={isActive ? valueLabel : name}
        accessibilityLabel={isActive ? `${name}: ${valueLabel}` : name}
        isSelected={isActive}
        onPress={async () => onChange({ ...filter, [key]: await pickValue() })}
        onClear={isActive ? () => onChange({ ...filter, [key]: undefined }) : undefined}
      />
    );
  }

  async function pickAccountId() {
    const accountId = await pickAccount({ selectedId: filter.accountId, allLabel: 'All accounts' });
    return accountId === null ? undefined : (accountId ?? filter.accountId);
  }

  async function pickCategoryId() {
    const categoryId = await pickCategory({
      selectedId: filter.categoryId,
      noneLabel: UNCATEGORIZED_LABEL,
      isListed: () => true,
    });
    return categoryId === undefined ? filter.categoryId : categoryId;
  }

  return (
    <Toolbar>
      <ChipScroller>
        {renderChip('range', {
          name: 'Dates',
          valueLabel: filter.range && formatDateRange(filter.range, today),
          pickValue: async () => (await pickRange()) ?? filter.range,
        })}
        {renderChip('accountId', {
          name: 'Account',
          valueLabel: account?.name,
          pickValue: pickAccountId,
        })}
        {renderChip('categoryId', {
          name: 'Category',
          valueLabel: category?.name ?? UNCATEGORIZED_LABEL,
          pickValue: pickCategoryId,
        })}
        {renderChip('type', {
          name: 'Type',
          valueLabel: filter.type && TRANSACTION_TYPE_LABELS[filter.type],
          pickValue: async () =>
            (await pickOption({
              title: 'Type',
              options: TRANSACTION_TYPE_OPTIONS,
              selectedValue: filter.type,
            })) ?? filter.type,
        })}
      </ChipScroller>
      <IconButton icon={Search} size={20} label="Search transactions" onPress={onToggleSearch} />
    </Toolbar>
  );
}
