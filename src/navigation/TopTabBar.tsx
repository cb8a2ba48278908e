import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sumBy } from '@/domain/collections';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { createStyles, SIZES, SPACING } from '@/theme';

import type { TopTabDefinition } from './types';

const MIN_SPREAD_TAB_COUNT = 4;
const TAB_PADDING = 10;
// Fits Productivity's five tabs in a width of 320.
const COMPACT_TAB_PADDING = 6;

type Props = {
  tabs: readonly TopTabDefinition[];
  selectedName: string | undefined;
  onSelect(name: string): void;
};

export function TopTabBar({ tabs, selectedName, onSelect }: Props) {
  const styles = useStyles();
  const tabPadding = useIsCompactWindow() ? COMPACT_TAB_PADDING : TAB_PADDING;
  const scrollRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [widthByName, setWidthByName] = useState<Record<string, number>>({});
  // The bar scrolls only when the tabs fill it, and there is then no space between them.
  const earlierTabs = tabs.slice(
    0,
    tabs.findIndex(({ name }) => name === selectedName),
  );
  const selectedCenter =
    sumBy(earlierTabs, ({ name }) => widthByName[name] ?? 0) +
    (widthByName[selectedName ?? ''] ?? 0) / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - barWidth / 2) });
  }, [selectedCenter, barWidth]);

  function storeWidth(name: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setWidthByName((widths) => ({ ...widths, [name]: layout.width }));
  }

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: SPACING.lg - tabPadding },
          tabs.length >= MIN_SPREAD_TAB_COUNT ? styles.spread : styles.packed,
        ]}
      >
        {tabs.map(({ name, label }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              onLayout={(event) => storeWidth(name, event)}
              style={[styles.tab, { paddingHorizontal: tabPadding }]}
            >
              <Text variant="tab" color={isSelected ? 'text' : 'textSecondary'}>
                {label}
              </Text>
              {isSelected && (
                <View style={[styles.underline, { left: tabPadding, right: tabPadding }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  content: { flexGrow: 1 },
  spread: { justifyContent: 'space-between' },
  packed: { gap: SPACING.md },
  tab: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  underline: {
    position: 'absolute',
    bottom: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
