import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';

import { getHabitIcon } from '@/components/planner/habitIcons';
import { useHabitActions } from '@/components/planner/useHabitActions';
import { RowGroup } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Section, SectionHeader } from '@/components/ui/SectionHeader';
import { VStack } from '@/components/ui/Stack';
import { useHabitSummaries } from '@/hooks/useHabitSummaries';
import { useRecords } from '@/hooks/useRecords';
import type { HabitSummary } from '@/services/planner/habitQueries';

import { HabitCard } from './HabitCard';

function describeProgress(summaries: HabitSummary[]): string {
  const scheduled = summaries.filter(({ day }) => day.isScheduled);
  if (scheduled.length === 0) return 'None due today';
  return `${scheduled.filter(({ day }) => day.isDone).length} of ${scheduled.length} done today`;
}

function ArchivedHabits() {
  const { openHabit } = useHabitActions();
  const archivedHabits = useRecords('habit').data?.filter(({ archived }) => archived) ?? [];
  if (archivedHabits.length === 0) return null;
  return (
    <Section title="Archived">
      <RowGroup>
        {archivedHabits.map(({ id, name, icon }) => (
          <Row
            key={id}
            title={name}
            leading={<IconTile icon={getHabitIcon(icon)} color="textSecondary" />}
            hasChevron
            onPress={() => openHabit(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function HabitsScreen() {
  const { navigate } = useNavigation();
  const query = useHabitSummaries();
  const addHabit = () => navigate('HabitEdit', {});
  return (
    <VStack isFlexible>
      <QueryView query={query}>
        {(summaries) => (
          <CardList
            items={summaries}
            getKey={({ habit }) => habit.id}
            renderItem={(summary) => <HabitCard {...summary} />}
            header={<SectionHeader title="This week" detail={describeProgress(summaries)} />}
            footer={<ArchivedHabits />}
            empty={
              <EmptyState
                icon={Flame}
                color="green"
                title="No habits yet"
                hint="Start small and build a streak."
                action={{ label: 'Add habit', onPress: addHabit }}
              />
            }
          />
        )}
      </QueryView>
      <Fab label="New habit" onPress={addHabit} />
    </VStack>
  );
}
