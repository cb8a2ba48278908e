import Gauge from 'lucide-react-native/icons/gauge';

import { BUDGET_PERIOD_LABELS } from '@/domain/finance/budget';
import type { BudgetEffect } from '@/domain/finance/removalBudgets';
import { useFormatters } from '@/hooks/useFormatters';

import { EffectRow } from './EffectRow';

type Props = { effect: BudgetEffect; onChoose(keptBudgets: Record<string, boolean>): void };

export function BudgetEffectRow({ effect, onChoose }: Props) {
  const { formatAmount } = useFormatters();
  const { budget, category } = effect;
  const formatBudgetAmount = (amountMinor: number) =>
    formatAmount(amountMinor, budget.currency, { fraction: 'auto' });
  const amountText = formatBudgetAmount(budget.amountMinor);
  const budgetText = `${amountText} ${budget.period} budget`;

  switch (effect.type) {
    case 'deleted':
      return (
        <EffectRow icon={Gauge} title={`The ${budgetText} is deleted`} subtitle={category.name} />
      );
    case 'covered':
      return (
        <EffectRow
          icon={Gauge}
          title={`The ${budgetText} is deleted`}
          subtitle={`The ${effect.ancestor.name} budget already covers ${category.name}`}
        />
      );
    case 'added': {
      const totalMinor = effect.total.amountMinor;
      return (
        <EffectRow
          icon={Gauge}
          title={`${BUDGET_PERIOD_LABELS[budget.period].adjective} budgets are added`}
          subtitle={`${amountText} + ${formatBudgetAmount(totalMinor - budget.amountMinor)} = ${formatBudgetAmount(totalMinor)}`}
        />
      );
    }
    case 'choice': {
      const { target, isKept, conflictingIds } = effect;
      const droppedEntries = isKept ? [] : conflictingIds.map((id) => [id, false]);
      return (
        <EffectRow
          icon={Gauge}
          title={
            category.id === target.id
              ? `Keep the ${budgetText}`
              : `Move the ${budgetText} to ${target.name}`
          }
          subtitle={`Set for ${category.name}. Otherwise it is deleted`}
          isChecked={isKept}
          onToggle={() => onChoose({ ...Object.fromEntries(droppedEntries), [budget.id]: !isKept })}
        />
      );
    }
  }
}
