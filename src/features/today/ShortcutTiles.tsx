import { useNavigation } from '@react-navigation/native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, RADIUS, SPACING } from '@/theme';

const TILES = [
  { routeName: 'Reminders', recordType: 'reminder' },
  { routeName: 'Notes', recordType: 'note' },
  { routeName: 'Timers', recordType: 'timer_session' },
  { routeName: 'Diary', recordType: 'diary_entry' },
] as const;

export function ShortcutTiles() {
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <HStack gap="sm">
      {TILES.map(({ routeName, recordType }) => (
        <Touchable key={routeName} onPress={() => navigate(routeName)} style={styles.tile}>
          <Icon {...RECORD_ICONS[recordType]} />
          <FittedText variant="badge" align="center">
            {routeName}
          </FittedText>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
