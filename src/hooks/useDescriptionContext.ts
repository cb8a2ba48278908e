import type { DescriptionContext } from '@/domain/automations/describeAutomation';
import { findCategory } from '@/domain/finance/categoryTree';

import { useAccounts, useCategoryTree } from './useFinance';
import { useFormatters } from './useFormatters';
import { useRecords } from './useRecords';

/** The names and formatters that describeAutomation needs. It is undefined while they load. */
export function useDescriptionContext(): DescriptionContext | undefined {
  const { formatAmount, formatTime } = useFormatters();
  const accounts = useAccounts().data;
  const tree = useCategoryTree().data;
  const projects = useRecords('project').data;
  const habits = useRecords('habit').data;
  if (!accounts || !tree || !projects || !habits) return undefined;

  const records = [...accounts, ...projects, ...habits];
  const findName = (recordId: string) =>
    (records.find(({ id }) => id === recordId) ?? findCategory(tree, recordId))?.name;
  return { accounts, findName, formatAmount, formatTime };
}
