import { nanoid } from 'nanoid/non-secure';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { defineStore } from './defineStore';

export type SheetEntry = { key: string; content: ReactNode; isClosing: boolean; dismiss(): void };

/** Resolves with the value passed to `close`, or with undefined when the sheet is dismissed. */
export type ShowSheet = <Result = void>(
  renderContent: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

type SheetState = {
  sheets: SheetEntry[];
  /** Kept free for a snackbar until the last sheet closes, so that its expiry moves no row. */
  reservedTopHeight: number;
  reserveTopHeight(height: number): void;
  showSheet: ShowSheet;
  removeSheet(key: string): void;
  dismissSheets(): void;
};

export const useSheetStore = defineStore<SheetState>((set, get) => ({
  sheets: [],
  reservedTopHeight: 0,
  reserveTopHeight: (reservedTopHeight) => set({ reservedTopHeight }),
  showSheet: (renderContent) =>
    new Promise((resolve) => {
      const key = nanoid();
      const close: Parameters<typeof renderContent>[0] = (result) => {
        Keyboard.dismiss();
        set(({ sheets }) => ({
          sheets: sheets.map((sheet) =>
            sheet.key === key ? { ...sheet, isClosing: true } : sheet,
          ),
        }));
        resolve(result);
      };
      const entry = {
        key,
        content: renderContent(close),
        isClosing: false,
        dismiss: () => close(),
      };
      Keyboard.dismiss();
      set(({ sheets }) => ({ sheets: [...sheets, entry] }));
    }),
  dismissSheets: () => get().sheets.forEach((sheet) => !sheet.isClosing && sheet.dismiss()),
  removeSheet(key) {
    const sheets = get().sheets.filter((sheet) => sheet.key !== key);
    set(sheets.length > 0 ? { sheets } : { sheets, reservedTopHeight: 0 });
  },
}));

export function useIsSheetOpen(): boolean {
  return useSheetStore(({ sheets }) => sheets.some((sheet) => !sheet.isClosing));
}

export function useShowSheet(): ShowSheet {
  return useSheetStore((state) => state.showSheet);
}
