import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import Folder from 'lucide-react-native/icons/folder';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import SquareCheck from 'lucide-react-native/icons/square-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import Workflow from 'lucide-react-native/icons/workflow';

import type { RecordType } from '@/domain/records/recordTypes';
import type { ColorName } from '@/theme';

import type { IconComponent } from '../ui/Icon';

/** The props of an IconTile for each record type. */
export const RECORD_ICONS: Record<RecordType, { icon: IconComponent; color: ColorName }> = {
  task: { icon: SquareCheck, color: 'indigo' },
  project: { icon: Folder, color: 'violet' },
  habit: { icon: Flame, color: 'green' },
  habit_check: { icon: Flame, color: 'green' },
  reminder: { icon: Bell, color: 'amber' },
  note: { icon: StickyNote, color: 'blue' },
  timer_session: { icon: Timer, color: 'orange' },
  diary_entry: { icon: NotebookPen, color: 'pink' },
  account: { icon: Wallet, color: 'cyan' },
  category: { icon: Tag, color: 'orange' },
  transaction: { icon: ReceiptText, color: 'cyan' },
  holding: { icon: ChartLine, color: 'violet' },
  budget: { icon: Gauge, color: 'green' },
  automation: { icon: Workflow, color: 'amber' },
  automation_run: { icon: Workflow, color: 'amber' },
  settings: { icon: Settings, color: 'textSecondary' },
  conflict: { icon: GitCompareArrows, color: 'blue' },
};
