import { listHabitSummaries } from '@/services/planner/habitQueries';

import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings } from './useSettings';

export function useHabitSummaries() {
  const today = useToday();
  const { weekStart } = useSettings();
  return useDatabaseQuery({
    key: ['habitSummaries', today, weekStart],
    topics: ['habit', 'habit_check'],
    read: (db) => listHabitSummaries(db, { today, weekStart }),
  });
}
