import X from 'lucide-react-native/icons/x';

import { FieldError } from '@/components/forms/FieldError';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_ACTION_COUNT, type Action } from '@/domain/automations/automation';
import { BLANK_ACTIONS } from '@/domain/automations/templates';
import { removeAtIndex, replaceAtIndex } from '@/domain/collections';
import { createStyles, RADIUS, SPACING } from '@/theme';

import { ACTION_ICONS } from '../automationIcons';
import type { ActionFieldsProps } from './actionFieldsProps';
import { AddItemButton } from './AddItemButton';
import { createActionDraft, type AutomationForm, type MoneyContext } from './automationForm';
import { StepHeading } from './StepIndicator';
import { TaskActionOptions } from './TaskActionOptions';
import { TransactionActionFields } from './TransactionActionFields';
import { VariableTextField } from './VariableTextField';

const ACTION_LABELS: Record<Action['type'], string> = {
  create_transaction: 'Add a transaction',
  send_notification: 'Notify me',
  create_task: 'Add a task',
  create_note: 'Add a note',
};
const ACTION_OPTIONS = (Object.keys(ACTION_LABELS) as Action['type'][]).map((type) => ({
  value: type,
  label: ACTION_LABELS[type],
  ...ACTION_ICONS[type],
}));

function ActionFields(props: ActionFieldsProps) {
  const { action, triggerType, getError, onChange } = props;
  if (action.type === 'create_transaction')
    return <TransactionActionFields {...props} action={action} />;
  return (
    <>
      <VariableTextField
        label="Title"
        triggerType={triggerType}
        value={action.title}
        onChangeText={(title) => onChange({ ...action, title })}
        error={getError('title')}
      />
      {action.type === 'create_task' ? (
        <TaskActionOptions action={action} onChange={onChange} />
      ) : (
        <VariableTextField
          label="Text"
          triggerType={triggerType}
          multiline={action.type === 'create_note'}
          value={action.body}
          onChangeText={(body) => onChange({ ...action, body })}
          error={getError('body')}
        />
      )}
    </>
  );
}

export function ActionsStep({
  form: { values, setValues, getError },
  money,
}: {
  form: AutomationForm;
  money: MoneyContext;
}) {
  const styles = useStyles();
  const pickOption = useOptionPicker();
  const { name, trigger, actions } = values;

  async function addAction() {
    const type = await pickOption({ title: 'Add action', options: ACTION_OPTIONS });
    if (!type) return;
    const blankAction = BLANK_ACTIONS[type];
    const action = 'title' in blankAction ? { ...blankAction, title: name } : blankAction;
    setValues({ actions: [...actions, createActionDraft(action, money)] });
  }

  return (
    <>
      <StepHeading title="Then…" hint="The actions run together, or not at all" />
      {actions.map((action, index) => (
        <VStack key={index} gap="md" style={styles.action}>
          <HStack gap="md" style={styles.actionHeader}>
            <IconTile {...ACTION_ICONS[action.type]} />
            <VStack isFlexible>
              <Text role="heading" variant="heading">
                {ACTION_LABELS[action.type]}
              </Text>
            </VStack>
            <IconButton
              icon={X}
              size={18}
              label={`Remove action ${index + 1}`}
              onPress={() => setValues({ actions: removeAtIndex(actions, index) })}
            />
          </HStack>
          <ActionFields
            action={action}
            triggerType={trigger.type}
            money={money}
            getError={(field) => getError(`actions.${index}.${field}`)}
            onChange={(changed) => setValues({ actions: replaceAtIndex(actions, index, changed) })}
          />
        </VStack>
      ))}
      <AddItemButton
        itemName="action"
        itemCount={actions.length}
        maxCount={MAX_ACTION_COUNT}
        onPress={addAction}
      />
      <FieldError message={getError('actions') ?? getError('conditions')} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
  },
  actionHeader: { marginVertical: -SPACING.xs, marginRight: -SPACING.sm },
}));
