import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { TodayOverview } from '@/services/planner/todayOverview';
import { SPACING, type ColorName } from '@/theme';

type RingProps = {
  value: string;
  caption: string;
  captionColor?: ColorName;
  accessibilityLabel: string;
  fraction: number;
  color: ColorName;
  onPress(): void;
};

function RingButton({
  value,
  caption,
  captionColor = 'textSecondary',
  accessibilityLabel,
  onPress,
  ...ring
}: RingProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.ring}>
      <View aria-hidden>
        <ProgressRing label={caption} size={72} {...ring}>
          <FittedText variant="rowTitle" weight="bold" align="center">
            {value}
          </FittedText>
        </ProgressRing>
      </View>
      <Text variant="caption" color={captionColor} align="center" numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
}

function getCountProps(caption: string, doneCount: number, totalCount: number) {
  return {
    caption,
    value: totalCount === 0 ? '–' : `${doneCount}/${totalCount}`,
    fraction: doneCount / totalCount,
    accessibilityLabel: `${caption}: ${doneCount} of ${totalCount} done today`,
  };
}

function SpendingRing({
  currency,
  allowanceMinor,
  spentMinor,
  budgetedSpentMinor,
}: TodayOverview['allowance']) {
  const { navigate } = useNavigation();
  const { openFinanceTab } = useOpenTab();
  const { formatAmount } = useFormatters();
  const formatRounded = (amountMinor: number) =>
    formatAmount(amountMinor, currency, { fraction: 'never' });

  if (allowanceMinor === null) {
    return (
      <RingButton
        value={formatRounded(spentMinor)}
        caption="Set a budget"
        captionColor="accent"
        accessibilityLabel={`Spent ${formatRounded(spentMinor)} today. Set a budget`}
        fraction={0}
        color="cyan"
        onPress={() => navigate('BudgetEdit', {})}
      />
    );
  }
  const caption = `of ${formatRounded(allowanceMinor)} today`;
  return (
    <RingButton
      value={formatRounded(budgetedSpentMinor)}
      caption={caption}
      accessibilityLabel={`Spent ${formatRounded(budgetedSpentMinor)} ${caption}`}
      fraction={budgetedSpentMinor / allowanceMinor}
      color={budgetedSpentMinor > allowanceMinor ? 'red' : 'cyan'}
      onPress={() => openFinanceTab('Budgets')}
    />
  );
}

export function ProgressRings({ overview }: { overview: TodayOverview }) {
  const { overdueTasks, dueTasks, doneTaskCount, scheduledHabits, allowance } = overview;
  const { openProductivityTab } = useOpenTab();
  const taskCount = doneTaskCount + overdueTasks.length + dueTasks.length;
  const doneHabitCount = scheduledHabits.filter(({ day }) => day.isDone).length;
  return (
    <Card style={styles.card}>
      <RingButton
        {...getCountProps('Tasks', doneTaskCount, taskCount)}
        color="indigo"
        onPress={() => openProductivityTab('Tasks')}
      />
      <RingButton
        {...getCountProps('Habits', doneHabitCount, scheduledHabits.length)}
        color="green"
        onPress={() => openProductivityTab('Habits')}
      />
      <SpendingRing {...allowance} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  ring: { flex: 1, alignItems: 'center', gap: SPACING.sm },
});
