import { View } from 'react-native';

import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

export const STEP_NAMES = ['Trigger', 'Conditions', 'Actions'];

export function StepIndicator({
  stepIndex,
  onSelect,
}: {
  stepIndex: number;
  onSelect(index: number): void;
}) {
  const styles = useStyles();
  return (
    <HStack role="tablist" gap="sm" style={styles.steps}>
      {STEP_NAMES.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={name}
          aria-selected={index === stepIndex}
          onPress={() => onSelect(index)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant={index === stepIndex ? 'label' : 'caption'}
            color={index <= stepIndex ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {index + 1}. {name}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

export function StepHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <VStack>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </VStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  steps: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  step: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', gap: SPACING.sm },
  bar: { height: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
