import { Card, RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Condition, TriggerType } from '@/domain/automations/automation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { LEDGER_TOPICS } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { listRecentMatches, PREVIEW_DAY_COUNT } from '@/services/automations/automationQueries';

import { TRIGGER_ICONS } from '../automationIcons';

const MAX_ROW_COUNT = 5;

export function MatchPreview(definition: {
  triggerType: Exclude<TriggerType, 'schedule'>;
  conditions: Condition[];
}) {
  const today = useToday();
  const { formatAmount } = useFormatters();
  const query = useDatabaseQuery({
    key: ['recentMatches', definition, today],
    topics: [...LEDGER_TOPICS, 'task', 'habit', 'habit_check'],
    keepsPreviousData: true,
    read: (db) => listRecentMatches({ db, formatAmount }, definition, today),
  });

  return (
    <Section
      title="Would have matched"
      detail={query.data && `${query.data.length} in ${PREVIEW_DAY_COUNT} days`}
    >
      <QueryView query={query} isInline>
        {(events) =>
          events.length === 0 ? (
            <Card>
              <Text color="textSecondary">
                Nothing in the last {PREVIEW_DAY_COUNT} days would have started it.
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {events.slice(0, MAX_ROW_COUNT).map(({ type, occurrenceKey, variables }) => (
                <Row
                  key={occurrenceKey}
                  title={
                    variables.task || variables.habit || variables.note || variables.category || ''
                  }
                  subtitle={variables.date}
                  leading={<IconTile {...TRIGGER_ICONS[type]} />}
                  trailing={
                    <Text variant="rowTitle" isTabular>
                      {variables.amount}
                    </Text>
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
