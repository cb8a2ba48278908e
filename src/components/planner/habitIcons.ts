import Apple from 'lucide-react-native/icons/apple';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';

import type { IconComponent } from '../ui/Icon';

export const HABIT_ICONS: Record<string, IconComponent> = {
  flame: Flame,
  'book-open': BookOpen,
  droplet: Droplet,
  footprints: Footprints,
  dumbbell: Dumbbell,
  bike: Bike,
  brain: Brain,
  bed: BedDouble,
  apple: Apple,
  pill: Pill,
  heart: Heart,
  sun: Sun,
  pencil: Pencil,
  languages: Languages,
  music: Music,
  sprout: Sprout,
  'piggy-bank': PiggyBank,
  'no-smoking': CigaretteOff,
};

/** An unknown `name` comes from a newer app version. */
export function getHabitIcon(name: string): IconComponent {
  return HABIT_ICONS[name] ?? Flame;
}
