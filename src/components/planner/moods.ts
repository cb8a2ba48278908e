import Angry from 'lucide-react-native/icons/angry';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smile from 'lucide-react-native/icons/smile';

import type { Mood } from '@/domain/planner/diaryEntry';

import type { IconComponent } from '../ui/Icon';

export const MOOD_LABELS: Record<Mood, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

const MOOD_ICONS: Record<Mood, IconComponent> = { 1: Angry, 2: Frown, 3: Meh, 4: Smile, 5: Laugh };

export function getMoodIcon(mood: Mood | null): IconComponent {
  return mood === null ? NotebookPen : MOOD_ICONS[mood];
}
