import { useState } from 'react';

import { getMoodIcon } from '@/components/planner/moods';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { listDiaryEntriesBefore } from '@/database/repositories/diaryRepository';
import { getExcerpt } from '@/domain/text';
import type { LocalDate } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

const PAGE_SIZE = 10;

export function EarlierEntries({
  date,
  onSelect,
}: {
  date: LocalDate;
  onSelect(date: LocalDate): void;
}) {
  const { formatDay } = useFormatters();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: entries = [] } = useDatabaseQuery({
    key: ['earlierDiaryEntries', date, limit],
    topics: ['diary_entry'],
    keepsPreviousData: true,
    read: (db) => listDiaryEntriesBefore(db, date, limit + 1),
  });
  if (entries.length === 0) return null;
  return (
    <Section title="Earlier entries">
      <RowGroup>
        {entries.slice(0, limit).map((entry) => (
          <Row
            key={entry.id}
            title={formatDay(entry.date, 'dddd D MMMM')}
            subtitle={getExcerpt(entry.text)}
            leading={<IconTile icon={getMoodIcon(entry.mood)} color="pink" />}
            onPress={() => onSelect(entry.date)}
          />
        ))}
      </RowGroup>
      {entries.length > limit && (
        <TextButton label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Section>
  );
}
