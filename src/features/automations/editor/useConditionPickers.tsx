import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { useHabitPicker } from '@/components/planner/useHabitPicker';
import { useProjectPicker } from '@/components/planner/useProjectPicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import type { Condition, TriggerType } from '@/domain/automations/automation';
import {
  FIELDS_BY_TRIGGER,
  findConditionField,
  OPERATORS,
  OPERATORS_BY_FIELD_TYPE,
  type ConditionField,
} from '@/domain/automations/conditions';
import { CHOICES_BY_FIELD_TYPE } from '@/domain/automations/describeAutomation';
import { useSettings } from '@/hooks/useSettings';
import { useShowSheet } from '@/stores/sheetStore';

import { ConditionValueSheet, type ConditionValue } from './ConditionValueSheet';

/** Resolves to the changed condition, or to undefined when a picker is dismissed. */
type ConditionPicker = (condition: Condition) => Promise<Condition | undefined>;

export function useConditionPickers(triggerType: TriggerType) {
  const { defaultCurrency } = useSettings();
  const showSheet = useShowSheet();
  const pickOption = useOptionPicker();
  const pickAccount = useAccountPicker();
  const pickCategory = useCategoryPicker();
  const pickProject = useProjectPicker();
  const pickHabit = useHabitPicker();

  function pickListedValue({ type, label }: ConditionField, selectedValue?: Condition['value']) {
    const selectedId = typeof selectedValue === 'string' ? selectedValue : null;
    if (type === 'account') return pickAccount({ selectedId });
    if (type === 'category')
      return pickCategory({ selectedId, message: 'Its subcategories count too.' });
    if (type === 'project') return pickProject(selectedId, null);
    if (type === 'habit') return pickHabit(selectedId);
    return pickOption({ title: label, options: CHOICES_BY_FIELD_TYPE[type] ?? [], selectedValue });
  }

  async function pickValue(
    field: ConditionField,
    current?: Condition,
  ): Promise<ConditionValue | undefined> {
    if (field.type === 'amount' || field.type === 'text') {
      const currency = field.type === 'amount' ? (current?.currency ?? defaultCurrency) : undefined;
      return showSheet<ConditionValue>((close) => (
        <ConditionValueSheet
          label={field.label}
          value={current?.value}
          currency={currency}
          onSubmit={close}
        />
      ));
    }
    const value = await pickListedValue(field, current?.value);
    return value === null || value === undefined ? undefined : { value };
  }

  /** Asks for the field and then its value, so the form never holds an incomplete condition. */
  async function changeField(current?: Condition): Promise<Condition | undefined> {
    const field = await pickOption({
      title: 'What to check',
      options: FIELDS_BY_TRIGGER[triggerType].map((value) => ({ value, label: value.label })),
      selectedValue: current && findConditionField(triggerType, current),
    });
    if (!field || field.name === current?.field) return undefined;
    const value = await pickValue(field);
    return (
      value && { field: field.name, operator: OPERATORS_BY_FIELD_TYPE[field.type][0], ...value }
    );
  }

  const changeOperator: ConditionPicker = async (condition) => {
    const field = findConditionField(triggerType, condition);
    if (!field) return changeField();
    const operator = await pickOption({
      title: `${field.label}…`,
      options: OPERATORS_BY_FIELD_TYPE[field.type].map((value) => ({
        value,
        label: OPERATORS[value]?.label ?? value,
      })),
      selectedValue: condition.operator,
    });
    return operator ? { ...condition, operator } : undefined;
  };

  const changeValue: ConditionPicker = async (condition) => {
    const field = findConditionField(triggerType, condition);
    if (!field) return changeField();
    const value = await pickValue(field, condition);
    return value && { ...condition, ...value };
  };

  return { field: changeField, operator: changeOperator, value: changeValue };
}
