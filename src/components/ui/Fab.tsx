import { useFocusEffect } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useSnackbarStore } from '@/stores/snackbarStore';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating "+". */
export function Fab({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.lg;
  const registerFab = useSnackbarStore((state) => state.registerFab);
  useFocusEffect(useCallback(() => registerFab({ bottom }), [bottom, registerFab]));

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.fab, { bottom }]}>
      <Icon icon={Plus} color="onAccent" size={26} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    width: SIZES.fab,
    height: SIZES.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    boxShadow: shadow,
  },
}));
