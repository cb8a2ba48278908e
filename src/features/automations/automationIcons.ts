import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import type { Action, TriggerType } from '@/domain/automations/automation';

type TileProps = (typeof RECORD_ICONS)['task'];

export const TRIGGER_ICONS: Record<TriggerType, TileProps> = {
  schedule: { icon: CalendarClock, color: 'violet' },
  transaction_created: RECORD_ICONS.transaction,
  task_completed: RECORD_ICONS.task,
  habit_missed: RECORD_ICONS.habit,
};

export const ACTION_ICONS: Record<Action['type'], TileProps> = {
  create_transaction: RECORD_ICONS.transaction,
  send_notification: { icon: BellRing, color: 'amber' },
  create_task: RECORD_ICONS.task,
  create_note: RECORD_ICONS.note,
};

const TRANSACTION_ICONS = {
  expense: { ...RECORD_ICONS.transaction, color: 'orange' },
  income: { icon: HandCoins, color: 'green' },
  transfer: { icon: PiggyBank, color: 'cyan' },
} satisfies Record<string, TileProps>;

/** An automation takes the icon of its first action. */
export function getAutomationIcon([action]: readonly Action[]): TileProps {
  if (!action) return RECORD_ICONS.automation;
  return action.type === 'create_transaction'
    ? TRANSACTION_ICONS[action.transactionType]
    : ACTION_ICONS[action.type];
}
