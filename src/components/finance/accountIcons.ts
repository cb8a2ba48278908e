import Banknote from 'lucide-react-native/icons/banknote';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import type { Account } from '@/domain/finance/account';
import type { ColorName } from '@/theme';

import type { IconComponent } from '../ui/Icon';

/** The props of each account type's IconTile. */
export const ACCOUNT_ICONS: Record<Account['type'], { icon: IconComponent; color: ColorName }> = {
  bank: { icon: Landmark, color: 'blue' },
  cash: { icon: Banknote, color: 'orange' },
  card: { icon: CreditCard, color: 'pink' },
  savings: { icon: PiggyBank, color: 'green' },
  investment: { icon: ChartLine, color: 'violet' },
};
