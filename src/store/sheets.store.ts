import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { DURATION } from '@/constants/theme';

export interface OpenSheet {
  id: number;
  element: ReactElement;
  /** Sliding out, and no longer taking touches. */
  closing: boolean;
}

/** Each open sheet's way out, which asks first if it holds unsaved input. The topmost is last. */
export const sheetExits = new Set<() => Promise<boolean>>();

/** The open sheets, the topmost last. */
export const useSheetsStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

const update = (change: (sheets: OpenSheet[]) => OpenSheet[]): void =>
  useSheetsStore.setState(({ sheets }) => ({ sheets: change(sheets) }));

export const topSheetOf = (sheets: OpenSheet[]): OpenSheet | undefined =>
  sheets.findLast(({ closing }) => !closing);

let lastId = 0;

/** Shows a component that renders a `<Sheet>`, over any that is open. A double tap opens one. */
export function openSheet(element: ReactElement): void {
  Keyboard.dismiss();
  update((sheets) =>
    topSheetOf(sheets)?.element.type === element.type
      ? sheets
      : [...sheets, { id: ++lastId, element, closing: false }],
  );
}

export function closeSheet(id: number): void {
  if (!useSheetsStore.getState().sheets.some((sheet) => sheet.id === id && !sheet.closing)) return;
  Keyboard.dismiss();
  update((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, closing: true } : sheet)));
  setTimeout(() => update((sheets) => sheets.filter((sheet) => sheet.id !== id)), DURATION.sheet);
}
