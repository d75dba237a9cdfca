import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { DURATION } from '@/constants/theme';

import { noteActivity } from './idle.store';

export interface OpenSheet {
  id: number;
  element: ReactElement;
  /** Sliding out, and already deaf to touches. */
  closing: boolean;
}

/** Each open sheet's way out, which asks first if it holds unsaved input. The topmost is last. */
export const sheetExits = new Set<() => Promise<boolean>>();

interface Sheets {
  /** The open ones, the topmost last. */
  sheets: OpenSheet[];
  /** Mounted out of sight, so that opening it only slides it in. */
  prepared: OpenSheet | null;
}

export const useSheetsStore = create<Sheets>(() => ({ sheets: [], prepared: null }));
useSheetsStore.subscribe(noteActivity);

const update = (change: (sheets: OpenSheet[]) => OpenSheet[]): void =>
  useSheetsStore.setState(({ sheets }) => ({ sheets: change(sheets) }));

export const topSheetOf = (sheets: OpenSheet[]): OpenSheet | undefined =>
  sheets.findLast(({ closing }) => !closing);

let lastId = 0;

const sheetOf = (element: ReactElement): OpenSheet => ({ id: ++lastId, element, closing: false });

/** Gets a sheet ready for an `openSheet` of this very element, in place of any other. False if it is ready already. */
export function prepareSheet(element: ReactElement): boolean {
  if (useSheetsStore.getState().prepared?.element === element) return false;
  useSheetsStore.setState({ prepared: sheetOf(element) });
  return true;
}

/** Shows a component that renders a `<Sheet>`, over any that is open. A double tap opens one. */
export function openSheet(element: ReactElement): void {
  Keyboard.dismiss();
  useSheetsStore.setState(({ sheets, prepared }) => {
    if (topSheetOf(sheets)?.element.type === element.type) return {};
    if (prepared?.element === element) return { sheets: [...sheets, prepared], prepared: null };
    return { sheets: [...sheets, sheetOf(element)] };
  });
}

export function closeSheet(id: number): void {
  if (!useSheetsStore.getState().sheets.some((sheet) => sheet.id === id && !sheet.closing)) return;
  Keyboard.dismiss();
  update((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, closing: true } : sheet)));
  setTimeout(() => update((sheets) => sheets.filter((sheet) => sheet.id !== id)), DURATION.sheet);
}
