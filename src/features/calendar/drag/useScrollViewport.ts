import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useBottomInset } from '@/hooks/useBottomInset';

import { useIsDragging } from './dragState';

/** The position of a scroll view that is a direct child of a DragSurface, for use in worklets. */
export function useScrollViewport(initialScrollY = 0) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isDragging = useIsDragging();
  const scrollY = useSharedValue(initialScrollY);
  const contentHeight = useSharedValue(0);
  const [{ y: top, height }, setFrame] = useState({ y: 0, height: 0 });
  const bottom = top + height - useBottomInset();
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.set(contentOffset.y);
  });

  function scrollToY(y: number) {
    'worklet';
    scrollY.set(Math.max(0, y));
    scrollTo(scrollRef, 0, scrollY.get(), false);
  }

  return {
    viewport: { top, bottom, height, scrollY, contentHeight, scrollToY },
    scrollViewProps: {
      ref: scrollRef,
      onScroll,
      scrollEnabled: !isDragging,
      scrollEventThrottle: 16,
      showsVerticalScrollIndicator: false,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setFrame(nativeEvent.layout),
      onContentSizeChange(_width: number, nextHeight: number) {
        if (contentHeight.get() === 0)
          scrollRef.current?.scrollTo({ y: scrollY.get(), animated: false });
        contentHeight.set(nextHeight);
      },
    },
  };
}

/** `bottom` excludes the part that the tab bar covers, and `height` includes it. */
export type ScrollViewport = ReturnType<typeof useScrollViewport>['viewport'];
