import { usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { i18n } from '@/i18n/i18n';
import { ask, useDialogStore } from '@/store/dialog.store';
import { sheetExits } from '@/store/sheets.store';

import { useNavigator } from './use-navigator';
import { SheetState, useSheet } from './use-sheet';

/** Whether a form may be left: at once if it is unchanged, and otherwise if the user says so. */
export const mayDiscard = async (changed: boolean): Promise<boolean> =>
  !changed ||
  ask({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });

/** Asks before a changed screen is left. Returns the way out that does not ask, for after a save. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => void): () => void {
  const navigator = useNavigator();
  const finished = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    if (!(await mayDiscard(!finished.current))) return;
    if (!finished.current) onDiscard?.();
    navigator.dispatch(data.action);
  });
  return () => {
    if (finished.current) return;
    finished.current = true;
    navigator.goBack();
  };
}

/** A sheet's way out, which asks first when it is changed. It resolves to whether the sheet was left. */
export function useSheetExit(changed: boolean): () => Promise<boolean> {
  const { close } = useSheet();
  const closing = use(SheetState) === 'closing';
  const leave = useLatestCallback(async () => {
    const allowed = await mayDiscard(changed && !closing);
    if (allowed) close();
    return allowed;
  });

  useEffect(() => {
    sheetExits.add(leave);
    return () => void sheetExits.delete(leave);
  }, [leave]);
  return leave;
}

/** Clears the way to the screens. False if the user chooses to keep editing. */
export async function leaveOverlays(): Promise<boolean> {
  useDialogStore.getState().dialog?.answer(false);
  for (const exit of [...sheetExits].reverse()) {
    if (!(await exit())) return false;
  }
  return true;
}
