import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/SectionHeader';
import { HStack } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import type { LocalDate } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { LEDGER_TOPICS } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { getDaySummary } from '@/services/planner/daySummary';

export function DaySummary({ date }: { date: LocalDate }) {
  const { formatAmount } = useFormatters();
  const query = useDatabaseQuery({
    key: ['daySummary', date],
    topics: ['task', 'habit', 'habit_check', 'settings', ...LEDGER_TOPICS],
    read: (db) => getDaySummary(db, date),
  });
  return (
    <Section title="That day">
      <QueryView query={query} isInline>
        {({ doneTaskCount, doneHabitCount, scheduledHabitCount, spending }) => (
          <HStack gap="sm">
            <StatTile
              value={String(doneTaskCount)}
              label={doneTaskCount === 1 ? 'task done' : 'tasks done'}
            />
            <StatTile
              value={scheduledHabitCount > 0 ? `${doneHabitCount}/${scheduledHabitCount}` : '–'}
              label="habits"
            />
            <StatTile
              value={formatAmount(spending.spendingMinor, spending.currency, { fraction: 'auto' })}
              label="spent"
            />
          </HStack>
        )}
      </QueryView>
    </Section>
  );
}
