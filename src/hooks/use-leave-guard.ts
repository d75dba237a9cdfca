import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '@/i18n/i18n';
import { ask } from '@/store/dialog.store';

import { useNavigator } from './use-navigator';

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
export function useLeaveGuard(changed: boolean): () => void {
  const navigator = useNavigator();
  const finished = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    if (await mayDiscard(!finished.current)) navigator.dispatch(data.action);
  });
  return () => {
    if (finished.current) return;
    finished.current = true;
    navigator.goBack();
  };
}
