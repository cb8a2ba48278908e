import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_CONDITION_COUNT, type Condition } from '@/domain/automations/automation';
import {
  describeTrigger,
  getConditionLabels,
  type DescriptionContext,
} from '@/domain/automations/describeAutomation';
import { removeAtIndex, replaceAtIndex } from '@/domain/collections';
import { SPACING } from '@/theme';

import { AddItemButton } from './AddItemButton';
import type { AutomationForm } from './automationForm';
import { MatchPreview } from './MatchPreview';
import { NextRunsPreview } from './NextRunsPreview';
import { StepHeading } from './StepIndicator';
import { useConditionPickers } from './useConditionPickers';

const CONDITION_PARTS = ['field', 'operator', 'value'] as const;

type Props = {
  form: AutomationForm;
  automationId: string | undefined;
  context: DescriptionContext;
};

export function ConditionsStep({ form: { values, setValues }, automationId, context }: Props) {
  const { trigger, conditions } = values;
  const pickers = useConditionPickers(trigger.type);

  async function addCondition() {
    const condition = await pickers.field();
    if (condition) setValues({ conditions: [...conditions, condition] });
  }

  function renderCondition(condition: Condition, index: number) {
    const labels = getConditionLabels(trigger.type, condition, context);
    return (
      <Fragment key={index}>
        {index > 0 && (
          <Text variant="overline" color="textSecondary" align="center">
            and
          </Text>
        )}
        <Card style={styles.card}>
          <HStack isWrapping isFlexible style={styles.chips}>
            {CONDITION_PARTS.map((part) => (
              <Chip
                key={part}
                label={labels[part]}
                isRaised
                onPress={async () => {
                  const changed = await pickers[part](condition);
                  if (changed)
                    setValues({ conditions: replaceAtIndex(conditions, index, changed) });
                }}
              />
            ))}
          </HStack>
          <IconButton
            icon={X}
            size={18}
            label={`Remove the ${labels.field} condition`}
            onPress={() => setValues({ conditions: removeAtIndex(conditions, index) })}
          />
        </Card>
      </Fragment>
    );
  }

  return (
    <>
      <StepHeading title="Only run if…" hint={describeTrigger(trigger, context)} />
      {conditions.length === 0 && (
        <Text color="textSecondary">With no conditions, it runs every time.</Text>
      )}
      {conditions.map(renderCondition)}
      <AddItemButton
        itemName="condition"
        itemCount={conditions.length}
        maxCount={MAX_CONDITION_COUNT}
        onPress={addCondition}
      />
      {trigger.type === 'schedule' ? (
        <NextRunsPreview automationId={automationId} trigger={trigger} conditions={conditions} />
      ) : (
        <MatchPreview triggerType={trigger.type} conditions={conditions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 0,
  },
  chips: { columnGap: SPACING.xs + SPACING.xxs },
});
