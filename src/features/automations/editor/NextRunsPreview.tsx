import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { RowGroup } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import type { Condition, ScheduleTrigger } from '@/domain/automations/automation';
import { useLocalNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { previewNextRuns } from '@/services/automations/automationQueries';

type Props = {
  automationId: string | undefined;
  trigger: ScheduleTrigger;
  conditions: Condition[];
};

export function NextRunsPreview({ automationId = '', trigger, conditions }: Props) {
  const now = useLocalNow();
  const { formatDateTime } = useFormatters();
  const hasOccurrences = trigger.weekdays.length > 0;
  const query = useDatabaseQuery({
    key: ['nextRuns', automationId, trigger, conditions, now],
    topics: ['automation_run'],
    keepsPreviousData: true,
    isEnabled: hasOccurrences,
    read: (db) => previewNextRuns(db, { id: automationId, trigger, conditions }, now),
  });
  if (!hasOccurrences) return null;

  return (
    <Section title="Next three runs">
      <QueryView query={query} isInline>
        {(runs) => (
          <RowGroup>
            {runs.map(({ dueAt, isSkipped }) => (
              <Row
                key={dueAt}
                icon={isSkipped ? SkipForward : CalendarClock}
                title={formatDateTime(dueAt)}
                titleColor={isSkipped ? 'textSecondary' : 'text'}
                value={isSkipped ? 'Skipped' : undefined}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
