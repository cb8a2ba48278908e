import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { EditorLoader } from '@/components/forms/EditorLoader';
import { FormContent, FormFooter } from '@/components/forms/FormBody';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { automationFieldsSchema, type Automation } from '@/domain/automations/automation';
import type { AutomationDefinition } from '@/domain/automations/automationInput';
import type { DescriptionContext } from '@/domain/automations/describeAutomation';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/types';
import { createAutomation, updateAutomation } from '@/services/automations/automations';
import { resolveEditorChanges } from '@/services/editorChanges';

import { useAutomationMenu } from '../useAutomationMenu';
import { ActionsStep } from './ActionsStep';
import { createFormSchema, createFormValues } from './automationForm';
import { ConditionsStep } from './ConditionsStep';
import { STEP_NAMES, StepIndicator } from './StepIndicator';
import { TriggerStep } from './TriggerStep';

const triggerStepSchema = automationFieldsSchema.pick({ name: true, trigger: true });

type EditorProps = {
  automation: Automation | null;
  initialValues?: Partial<AutomationDefinition>;
  context: DescriptionContext;
};

function AutomationEditor({ automation, initialValues = {}, context }: EditorProps) {
  const execute = useExecuteCommand();
  const { defaultCurrency } = useSettings();
  const money = { accounts: context.accounts, defaultCurrency, locale: useFormatters().locale };
  const [stepIndex, setStepIndex] = useState(0);
  const [showsTriggerErrors, setShowsTriggerErrors] = useState(false);
  const form = useEditorForm({
    schema: createFormSchema(money),
    defaultValues: createFormValues(automation ?? initialValues, money),
    onSubmit: (definition) =>
      execute(
        async (tx) => {
          if (!automation) return createAutomation(tx, definition);
          const fields = { ...automation, ...definition };
          return updateAutomation(
            tx,
            automation.id,
            await resolveEditorChanges(tx, 'automation', automation, fields),
          );
        },
        { undoMessage: automation ? 'Automation saved' : 'Automation added' },
      ),
  });
  const showMenu = useAutomationMenu(form.closeEditor);
  const triggerIssues = triggerStepSchema.safeParse(form.values).error?.issues ?? [];
  const getTriggerError = (path: string) =>
    showsTriggerErrors
      ? triggerIssues.find((issue) => issue.path.join('.') === path)?.message
      : undefined;
  const openPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(useIsScreenFocused() && stepIndex > 0, openPreviousStep);

  function openStep(index: number) {
    if (triggerIssues.length === 0) setStepIndex(index);
    else setShowsTriggerErrors(true);
  }

  const nextStepName = STEP_NAMES[stepIndex + 1];
  return (
    <StackScreen
      title={form.values.name.trim() || 'New automation'}
      isForm
      headerActions={
        automation && (
          <IconButton icon={Ellipsis} label="More actions" onPress={() => showMenu(automation)} />
        )
      }
    >
      <StepIndicator stepIndex={stepIndex} onSelect={openStep} />
      <FormContent key={stepIndex}>
        {stepIndex === 0 && (
          <TriggerStep form={form} automationId={automation?.id} getError={getTriggerError} />
        )}
        {stepIndex === 1 && (
          <ConditionsStep form={form} automationId={automation?.id} context={context} />
        )}
        {stepIndex === 2 && <ActionsStep form={form} money={money} />}
      </FormContent>
      <FormFooter error={form.formError}>
        {stepIndex > 0 && <Button label="Back" variant="secondary" onPress={openPreviousStep} />}
        {nextStepName ? (
          <Button
            label={`Next: ${nextStepName.toLowerCase()}`}
            isFlexible
            onPress={() => openStep(stepIndex + 1)}
          />
        ) : (
          <Button label="Save automation" isFlexible onPress={form.submit} />
        )}
      </FormFooter>
    </StackScreen>
  );
}

export function AutomationEditScreen({ route: { params } }: ScreenProps<'AutomationEdit'>) {
  const context = useDescriptionContext();
  return (
    <EditorLoader title="Automation" type="automation" id={params.automationId}>
      {(automation) =>
        context ? (
          <AutomationEditor
            automation={automation}
            initialValues={params.initialValues}
            context={context}
          />
        ) : (
          <StackScreen isForm>{null}</StackScreen>
        )
      }
    </EditorLoader>
  );
}
