import type { DatabaseHandle } from '@/database/types';
import type { PlannedNotification } from '@/domain/notifications/plannedNotification';
import type { LocalDate, LocalDateTime } from '@/domain/time/localTime';

export type SourceContext = {
  db: DatabaseHandle;
  now: LocalDateTime;
  today: LocalDate;
  uses24HourClock: boolean;
};

export type NotificationCandidate = Omit<PlannedNotification, 'channel'>;

/** Lists at least the soonest MAX_PENDING_NOTIFICATIONS of one channel. Past ones are ignored. */
export type NotificationSource = (context: SourceContext) => Promise<NotificationCandidate[]>;
