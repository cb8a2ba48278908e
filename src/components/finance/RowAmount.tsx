import type { ColorName, FontWeight } from '@/theme';

import { VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_FULL_SIZE_LENGTH = 13;

type Props = { text: string; color?: ColorName; weight?: FontWeight; caption?: string };

/** The figure at the end of a row. A long one is set smaller, so the row's title keeps room. */
export function RowAmount({ text, color, weight, caption }: Props) {
  return (
    <VStack align="flex-end">
      <Text
        variant={text.length > MAX_FULL_SIZE_LENGTH ? 'footnote' : 'rowTitle'}
        color={color}
        weight={weight}
        isTabular
      >
        {text}
      </Text>
      {caption !== undefined && (
        <Text
          variant={caption.length > MAX_FULL_SIZE_LENGTH ? 'footnote' : 'caption'}
          color="textSecondary"
          isTabular
        >
          {caption}
        </Text>
      )}
    </VStack>
  );
}
