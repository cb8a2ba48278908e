import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Car from 'lucide-react-native/icons/car';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { Category } from '@/domain/finance/category';
import type { ColorName } from '@/theme';

import type { IconComponent } from '../ui/Icon';

export const SUBCATEGORY_TILE_SIZE = 28;

/** Keyed by the name that a category stores. */
export const CATEGORY_ICONS: Record<string, IconComponent> = {
  tag: Tag,
  utensils: Utensils,
  'shopping-basket': ShoppingBasket,
  'chef-hat': ChefHat,
  coffee: Coffee,
  wine: Wine,
  house: House,
  'key-round': KeyRound,
  zap: Zap,
  sofa: Sofa,
  wrench: Wrench,
  wifi: Wifi,
  'tram-front': TramFront,
  car: Car,
  fuel: Fuel,
  bike: Bike,
  plane: Plane,
  ticket: Ticket,
  clapperboard: Clapperboard,
  music: Music,
  'gamepad-2': Gamepad2,
  'book-open': BookOpen,
  'heart-pulse': HeartPulse,
  pill: Pill,
  dumbbell: Dumbbell,
  scissors: Scissors,
  'shopping-bag': ShoppingBag,
  shirt: Shirt,
  smartphone: Smartphone,
  gift: Gift,
  'graduation-cap': GraduationCap,
  baby: Baby,
  'paw-print': PawPrint,
  shield: Shield,
  'receipt-text': ReceiptText,
  repeat: Repeat,
  'heart-handshake': HeartHandshake,
  'briefcase-business': BriefcaseBusiness,
  laptop: Laptop,
  'hand-coins': HandCoins,
  percent: Percent,
  'piggy-bank': PiggyBank,
};

/** Returns the props of a category's IconTile. Null stands for uncategorized. */
export function getCategoryIcon(category: Pick<Category, 'icon' | 'color'> | null): {
  icon: IconComponent;
  color: ColorName;
} {
  if (category === null) return { icon: CircleDashed, color: 'textSecondary' };
  return { icon: CATEGORY_ICONS[category.icon] ?? Tag, color: category.color };
}
