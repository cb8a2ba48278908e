import { StyleSheet } from 'react-native';

import { getMoodIcon, MOOD_LABELS } from '@/components/planner/moods';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MOODS, type Mood } from '@/domain/planner/diaryEntry';
import { SPACING } from '@/theme';

type Props = { question: string; value: Mood | null; onChange(mood: Mood | null): void };

/** Pressing the selected mood clears it. */
export function MoodField({ question, value, onChange }: Props) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <HStack role="radiogroup" aria-label="Mood" justify="space-between">
        {MOODS.map((mood) => {
          const isSelected = mood === value;
          const color = isSelected ? 'pink' : 'textSecondary';
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : mood)}
              style={styles.option}
            >
              <IconTile icon={getMoodIcon(mood)} color={color} size={48} />
              <Text variant={isSelected ? 'label' : 'caption'} color={color}>
                {MOOD_LABELS[mood]}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'center', gap: SPACING.xs } });
