import { createContext } from 'react';
import type { GestureType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { CalendarItem } from '@/domain/calendar/calendarItem';
import type { MovableItem } from '@/domain/calendar/itemSchedule';
import { defineStore } from '@/stores/defineStore';

const DRAG_SOURCE_STYLE = { opacity: 0.35 };

export type Point = { x: number; y: number };

export type DragSession = {
  item: MovableItem;
  mode: 'move' | 'resize';
  /** The start relative to the date where it was touched. Null in the tray and all-day row. */
  startMin: number | null;
};

/** A touch is `lifted` once it has a session, and `moving` once it has left its origin. */
type TouchPhase = 'idle' | 'pressed' | 'lifted' | 'moving' | 'released';

/** The per-frame state of a drag, relative to its DragSurface. It never passes through React. */
export function useDragTouch() {
  return {
    phase: useSharedValue<TouchPhase>('idle'),
    origin: useSharedValue<Point>({ x: 0, y: 0 }),
    pointer: useSharedValue<Point>({ x: 0, y: 0 }),
  };
}

export type DragTouch = ReturnType<typeof useDragTouch>;

export const DragSurfaceContext = createContext<{
  gesture: GestureType;
  /** Attaches `session` to the touch that is down. */
  startDrag(session: DragSession): void;
} | null>(null);

type DragStore = { session: DragSession | null; setSession(session: DragSession | null): void };

export const useDragStore = defineStore<DragStore>((set) => ({
  session: null,
  setSession: (session) => set({ session }),
}));

export function useIsDragging(): boolean {
  return useDragStore(({ session }) => session !== null);
}

/** Dims `item` while its preview is dragged. */
export function useDragSourceStyle(item: CalendarItem) {
  return useDragStore(({ session }) => (session?.item.key === item.key ? DRAG_SOURCE_STYLE : null));
}
