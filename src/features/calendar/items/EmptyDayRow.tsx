import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { getAllDaySchedule } from '@/domain/planner/task';
import type { LocalDate } from '@/domain/time/localTime';
import { SPACING } from '@/theme';

export function EmptyDayRow({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const addTask = () => navigation.navigate('TaskEdit', { initialValues: getAllDaySchedule(date) });
  return (
    <Row
      title="Nothing planned"
      titleColor="textSecondary"
      style={{ paddingRight: SPACING.md }}
      trailingControl={<TextButton label="Add task" onPress={addTask} />}
    />
  );
}
