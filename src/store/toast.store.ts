import { create } from 'zustand';

export interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => void;
  /** Its Undo would also take back a later write, so it ends with the next one. */
  untilNextWrite?: boolean;
  /** What the user may want next, offered beside Undo. */
  action?: { label: string; run(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a message for five seconds, in place of the last one. */
export const showToast = (toast: Toast): void => useToastStore.setState({ toast });

export const hideToast = (): void => useToastStore.setState({ toast: null });
