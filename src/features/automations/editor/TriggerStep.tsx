import { TextField } from '@/components/forms/TextField';
import { useConfirm } from '@/components/sheets/useConfirm';
import { OptionRow } from '@/components/sheets/useOptionPicker';
import { RowGroup } from '@/components/ui/Card';
import type { TriggerType } from '@/domain/automations/automation';
import { isSupportedCondition } from '@/domain/automations/conditions';
import { TRIGGER_LABELS } from '@/domain/automations/describeAutomation';
import { DEFAULT_SCHEDULE } from '@/domain/automations/templates';

import { TRIGGER_ICONS } from '../automationIcons';
import type { AutomationForm } from './automationForm';
import { NextRunsPreview } from './NextRunsPreview';
import { ScheduleFields } from './ScheduleFields';
import { StepHeading } from './StepIndicator';

type Props = {
  form: AutomationForm;
  automationId: string | undefined;
  getError(path: string): string | undefined;
};

export function TriggerStep({ form: { values, setValues }, automationId, getError }: Props) {
  const confirm = useConfirm();
  const { trigger, conditions } = values;

  async function changeTriggerType(type: TriggerType) {
    if (type === trigger.type) return;
    const keptConditions = conditions.filter((condition) => isSupportedCondition(type, condition));
    const isConfirmed =
      keptConditions.length === conditions.length ||
      (await confirm({
        title: 'Change the trigger?',
        message: 'Conditions that don’t fit the new trigger are removed.',
        confirmLabel: 'Change trigger',
      }));
    if (!isConfirmed) return;
    setValues({
      trigger: type === 'schedule' ? DEFAULT_SCHEDULE : { type },
      conditions: keptConditions,
    });
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="Salary, Big spend alert…"
        value={values.name}
        onChangeText={(name) => setValues({ name })}
        error={getError('name')}
      />
      <StepHeading title="When…" hint="Choose what starts it" />
      <RowGroup>
        {(Object.keys(TRIGGER_LABELS) as TriggerType[]).map((type) => (
          <OptionRow
            key={type}
            label={TRIGGER_LABELS[type]}
            {...TRIGGER_ICONS[type]}
            isSelected={type === trigger.type}
            onPress={() => changeTriggerType(type)}
          />
        ))}
      </RowGroup>
      {trigger.type === 'schedule' && (
        <>
          <ScheduleFields
            trigger={trigger}
            weekdayError={getError('trigger.weekdays')}
            onChange={(schedule) => setValues({ trigger: schedule })}
          />
          <NextRunsPreview automationId={automationId} trigger={trigger} conditions={conditions} />
        </>
      )}
    </>
  );
}
