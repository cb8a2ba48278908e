import { EditorLoader } from '@/components/forms/EditorLoader';
import type { ScreenProps } from '@/navigation/types';

import { BudgetForm } from './BudgetForm';

export function BudgetEditScreen({ route: { params } }: ScreenProps<'BudgetEdit'>) {
  return (
    <EditorLoader title="Budget" type="budget" id={params.budgetId}>
      {(budget) => <BudgetForm budget={budget} initialValues={params.initialValues} />}
    </EditorLoader>
  );
}
