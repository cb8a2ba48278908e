import { View } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/theme';

import { INDENT_WIDTH, type DropTarget } from './treeRows';

/** Outlines the row that becomes the parent, or draws a line, indented to the new level, at its edge. */
export function DropIndicator({ target: { row, zone } }: { target: DropTarget }) {
  const styles = useStyles();
  if (zone === 'inside') return <View style={styles.outline} />;
  const left = SPACING.lg + row.category.depth * INDENT_WIDTH;
  return <View style={[styles.line, zone === 'before' ? { left, top: 0 } : { left, bottom: 0 }]} />;
}

const useStyles = createStyles(({ colors, getTint }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.accent,
    backgroundColor: getTint('accent'),
  },
  line: {
    position: 'absolute',
    right: SPACING.lg,
    height: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
