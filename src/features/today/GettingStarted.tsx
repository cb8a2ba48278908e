import { useNavigation } from '@react-navigation/native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import type { TodayOverview } from '@/services/planner/todayOverview';

const IS_HIDDEN = { key: 'isGettingStartedHidden', defaultValue: false };

const STEPS = [
  {
    type: 'task',
    routeName: 'TaskEdit',
    title: 'Add your first task',
    hint: 'It shows here and in your calendar',
  },
  {
    type: 'habit',
    routeName: 'HabitEdit',
    title: 'Start a habit',
    hint: 'Check in and build a streak',
  },
  {
    type: 'account',
    routeName: 'AccountEdit',
    title: 'Track your money',
    hint: 'Begin with cash, a bank or a card',
  },
] as const;

export function GettingStarted({ hasRecords }: Pick<TodayOverview, 'hasRecords'>) {
  const { navigate } = useNavigation();
  const [isHidden = true, setIsHidden] = useDeviceValue(IS_HIDDEN);
  const remainingSteps = STEPS.filter(({ type }) => !hasRecords[type]);
  if (isHidden || remainingSteps.length === 0) return null;

  const hideAction = { label: 'Hide', onPress: () => setIsHidden(true) };
  return (
    <Section
      title="Get started"
      action={remainingSteps.length < STEPS.length ? hideAction : undefined}
    >
      <RowGroup>
        {remainingSteps.map(({ type, routeName, title, hint }) => (
          <Row
            key={type}
            title={title}
            subtitle={hint}
            leading={<IconTile {...RECORD_ICONS[type]} />}
            hasChevron
            onPress={() => navigate(routeName, {})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
