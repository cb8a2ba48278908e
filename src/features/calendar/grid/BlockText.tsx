import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { useFormatters } from '@/hooks/useFormatters';
import { TYPOGRAPHY } from '@/theme';

import { getItemColor, GRID_FONT_SCALE, isItemStruckThrough } from '../items/itemAppearance';
import { formatItemLabel, formatItemTime, joinDetails } from '../items/itemText';
import { wrapWords } from '../items/wrapWords';

/** Above the average, so that a line of wide letters wraps instead of being truncated. */
const CHARACTER_WIDTH = 6.4;
const MIN_WIDTH_FOR_PROJECT = 180;
const MAX_TITLE_LINE_COUNT = 3;

type Props = { item: CalendarItem; height: number; width: number };

function useGridFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, GRID_FONT_SCALE);
}

/** Wraps the title itself, because native text breaks inside a word in so narrow a column. */
export function CompactBlockText({ item, height, width }: Props) {
  const fontScale = useGridFontScale();
  const maxLineLength = width / fontScale / CHARACTER_WIDTH;
  const lines = wrapWords(formatItemLabel(item, useFormatters()), maxLineLength);
  const lineCount = Math.max(1, Math.floor(height / fontScale / TYPOGRAPHY.micro.lineHeight));
  return lines.slice(0, lineCount).map((line, lineIndex) => (
    <Text
      key={lineIndex}
      variant="micro"
      color={getItemColor(item)}
      numberOfLines={1}
      isStruckThrough={item.isDone}
      maxFontSizeMultiplier={GRID_FONT_SCALE}
      style={styles.compactLine}
    >
      {line}
    </Text>
  ));
}

export function BlockText({ item, height, width }: Props) {
  const formatters = useFormatters();
  const fontScale = useGridFontScale();
  const projectName = item.type === 'task' && width >= MIN_WIDTH_FOR_PROJECT && item.projectName;
  const titleLineCount = Math.floor(
    (height / fontScale - TYPOGRAPHY.footnote.lineHeight) / TYPOGRAPHY.label.lineHeight,
  );
  return (
    <>
      <Text
        variant="label"
        numberOfLines={Math.min(Math.max(titleLineCount, 1), MAX_TITLE_LINE_COUNT)}
        isStruckThrough={isItemStruckThrough(item)}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={styles.title}
      >
        {formatItemLabel(item, formatters)}
      </Text>
      {titleLineCount > 0 && (
        <Text
          variant="footnote"
          color={getItemColor(item)}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {joinDetails([formatItemTime(item, formatters), projectName])}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactLine: { letterSpacing: -0.2 },
  // Leaves room for the ItemMarker.
  title: { marginLeft: 19 },
});
