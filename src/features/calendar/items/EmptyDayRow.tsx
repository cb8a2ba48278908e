import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { BadgeButton } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { getAllDaySchedule } from '@/domain/planner/task';
import type { LocalDate } from '@/domain/time/localTime';

export function EmptyDayRow({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const addTask = () => navigation.navigate('TaskEdit', { initialValues: getAllDaySchedule(date) });
  return (
    <Row
      title="Nothing planned"
      titleColor="textSecondary"
      trailingControl={<BadgeButton icon={Plus} label="Add task" onPress={addTask} />}
    />
  );
}
