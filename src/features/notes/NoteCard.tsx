import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Note } from '@/domain/planner/note';
import { getRecordTitle } from '@/domain/records/describeRecord';
import { toLocalDate } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, RADIUS, SPACING } from '@/theme';

import { useCopyNote } from './useCopyNote';

export const NOTE_CARD_MARGIN = SPACING.md / 2;
// More than the visible lines hold, so a long body is never laid out whole.
const PREVIEW_LENGTH = 400;

export function NoteCard({ note }: { note: Note }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { formatDay } = useFormatters();
  const copyNote = useCopyNote();
  const title = getRecordTitle('note', note);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={title}
        onPress={() => navigate('NoteEdit', { noteId: note.id })}
        style={styles.card}
      >
        <HStack gap="xs" align="flex-start">
          <VStack gap="sm" isFlexible>
            {note.title !== '' && (
              <Text variant="rowTitle" numberOfLines={3}>
                {note.title}
              </Text>
            )}
            {note.body !== '' && (
              <Text
                variant="tab"
                weight="regular"
                color={note.title ? 'textSecondary' : 'text'}
                numberOfLines={7}
              >
                {note.body.slice(0, PREVIEW_LENGTH)}
              </Text>
            )}
          </VStack>
          {note.pinned && <Icon icon={Pin} color="blue" size={16} />}
        </HStack>
        <Text variant="footnote" color="textSecondary">
          {formatDay(
            toLocalDate(note.createdAt > note.updatedAt ? note.createdAt : note.updatedAt),
            'D MMM',
          )}
        </Text>
      </Touchable>
      <View style={styles.copyButton}>
        <IconButton icon={Copy} size={16} label={`Copy ${title}`} onPress={() => copyNote(note)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { marginHorizontal: NOTE_CARD_MARGIN, marginBottom: SPACING.md },
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  copyButton: { position: 'absolute', right: SPACING.xxs, bottom: 0 },
}));
