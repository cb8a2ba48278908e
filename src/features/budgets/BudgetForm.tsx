import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import Tag from 'lucide-react-native/icons/tag';

import { AmountField } from '@/components/finance/AmountField';
import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { FieldError } from '@/components/forms/FieldError';
import { FormBody } from '@/components/forms/FormBody';
import { useCurrencyPicker } from '@/components/sheets/useCurrencyPicker';
import { useDatePicker } from '@/components/sheets/useDatePicker';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  BUDGET_PERIOD_LABELS,
  budgetFieldsSchema,
  type Budget,
  type BudgetFields,
  type BudgetPeriod,
} from '@/domain/finance/budget';
import { getPeriodStart } from '@/domain/finance/budgetWindow';
import { formatCategoryPath } from '@/domain/finance/categoryTree';
import { useToday } from '@/hooks/useClock';
import { useRunCommand } from '@/hooks/useCommand';
import { useCategoryTree } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { deleteBudget } from '@/services/finance/budgets';

import { useBudgetForm } from './useBudgetForm';

const PERIOD_OPTIONS = budgetFieldsSchema.shape.period.options.map((value) => ({
  value,
  label: BUDGET_PERIOD_LABELS[value].adjective,
}));

type Props = { budget: Budget | null; initialValues?: Partial<BudgetFields> };

export function BudgetForm({ budget, initialValues }: Props) {
  const today = useToday();
  const { weekStart } = useSettings();
  const { formatDay } = useFormatters();
  const runCommand = useRunCommand();
  const pickCategory = useCategoryPicker();
  const pickCurrency = useCurrencyPicker();
  const pickDate = useDatePicker();
  const tree = useCategoryTree().data;
  const form = useBudgetForm(budget, initialValues);
  const { values, setValues, getError } = form;
  const { unit } = BUDGET_PERIOD_LABELS[values.period];

  function changePeriod(period: BudgetPeriod) {
    const startDate =
      period === budget?.period ? budget.startDate : getPeriodStart(period, today, weekStart);
    setValues({ period, startDate });
  }

  async function changeCategory() {
    const categoryId = await pickCategory({ kind: 'expense', selectedId: values.categoryId });
    if (categoryId) setValues({ categoryId });
  }

  async function changeStartDate() {
    const startDate = await pickDate({ title: 'Starts on', value: values.startDate });
    if (startDate) setValues({ startDate });
  }

  async function changeCurrency() {
    setValues({ currency: (await pickCurrency(values.currency)) ?? values.currency });
  }

  async function deleteAndClose(id: string) {
    const outcome = await runCommand((tx) => deleteBudget(tx, id), {
      undoMessage: 'Budget deleted',
    });
    if (outcome) form.closeEditor();
  }

  return (
    <StackScreen title={budget ? 'Edit budget' : 'New budget'} isForm>
      <FormBody
        form={form}
        saveLabel="Save budget"
        deleteAction={
          budget ? { label: 'Delete budget', onPress: () => deleteAndClose(budget.id) } : undefined
        }
      >
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={values.period}
          onChange={changePeriod}
        />
        <AmountField
          label="Amount"
          currency={values.currency}
          autoFocus={!budget}
          value={values.amountText}
          onChangeText={(amountText) => setValues({ amountText })}
          error={getError('amountMinor')}
        />
        <RowGroup>
          <Row
            icon={Tag}
            title="Category"
            value={(tree && formatCategoryPath(tree, values.categoryId)) || 'Choose'}
            hasChevron
            onPress={changeCategory}
          />
        </RowGroup>
        <FieldError message={getError('categoryId')} />
        <RowGroup>
          <Row
            icon={Calendar}
            title="Starts on"
            value={formatDay(values.startDate)}
            hasChevron
            onPress={changeStartDate}
          />
          <Row
            icon={Coins}
            title="Currency"
            value={values.currency}
            hasChevron
            onPress={changeCurrency}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary">
          {budget
            ? `A new amount applies from this ${unit}. Earlier ${unit}s keep theirs.`
            : `The budget includes subcategories and renews every ${unit} on its start day.`}
        </Text>
      </FormBody>
    </StackScreen>
  );
}
