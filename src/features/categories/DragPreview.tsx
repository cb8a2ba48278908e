import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getCategoryIcon, SUBCATEGORY_TILE_SIZE } from '@/components/finance/categoryIcons';
import { IconTile } from '@/components/ui/IconTile';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import type { CategoryDrag } from './useCategoryDrag';

const ZONE_LABELS = { before: 'Before', inside: 'Into', after: 'After' };
// The preview stays above the finger, which would otherwise cover its label.
const POINTER_OFFSET = SIZES.row + SPACING.xl;

type Props = { drag: CategoryDrag; refusal: string | null; pointerY: SharedValue<number> };

export function DragPreview({ drag: { category, target }, refusal, pointerY }: Props) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - POINTER_OFFSET }],
  }));
  const destination = target
    ? `${ZONE_LABELS[target.zone]} ${target.row.category.name}`
    : 'Drag to move';
  return (
    <Animated.View testID="drag-preview" style={[styles.preview, positionStyle]}>
      <IconTile {...getCategoryIcon(category)} size={SUBCATEGORY_TILE_SIZE} />
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={1}>
          {category.name}
        </Text>
        <Text
          variant="caption"
          color={refusal === null ? 'accent' : 'red'}
          numberOfLines={2}
          aria-live="polite"
        >
          {refusal ?? destination}
        </Text>
      </VStack>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  preview: {
    position: 'absolute',
    top: 0,
    right: SPACING.xl,
    width: '58%',
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floating,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
}));
