import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  /** Makes the button red. Its label should then name what will be lost. */
  destructive?: boolean;
}

export interface OpenDialog extends Question {
  answer(confirmed: boolean): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Asks in a dialog, and resolves to whether the user agreed. Prefer Undo to asking. */
export function ask(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  useDialogStore.getState().dialog?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialogStore.setState({ dialog: null });
      resolve(confirmed);
    };
    useDialogStore.setState({ dialog: { ...question, answer } });
  });
}
