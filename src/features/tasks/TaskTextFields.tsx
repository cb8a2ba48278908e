import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { PlainInput } from '@/components/forms/PlainInput';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { TaskCheckbox } from '@/components/planner/TaskCheckbox';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import type { TaskFields } from '@/domain/planner/task';
import { SIZES, SPACING } from '@/theme';

type Props = { form: ValidatedForm<TaskFields>; onToggleStatus?(): void };

/** The title and notes. A stored task, which has `onToggleStatus`, also shows its checkbox. */
export function TaskTextFields({ form: { values, setValues, getError }, onToggleStatus }: Props) {
  return (
    <Card>
      <HStack align="flex-start">
        {onToggleStatus && (
          <View style={styles.checkbox}>
            <TaskCheckbox task={values} onPress={onToggleStatus} />
          </View>
        )}
        <VStack gap="sm" isFlexible>
          <PlainInput
            label="Title"
            variant="subtitle"
            placeholder="What needs doing?"
            autoFocus={!onToggleStatus}
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            value={values.title}
            onChangeText={(title) => setValues({ title })}
          />
          <FieldError message={getError('title')} />
          <PlainInput
            label="Notes"
            variant="body"
            color="textSecondary"
            placeholder="Notes"
            multiline
            scrollEnabled={false}
            value={values.notes}
            onChangeText={(notes) => setValues({ notes })}
            style={styles.notes}
          />
          <FieldError message={getError('notes')} />
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginLeft: -SPACING.md, marginTop: -SPACING.sm - 1, marginRight: SPACING.xxs },
  notes: { minHeight: SIZES.touchTarget },
});
