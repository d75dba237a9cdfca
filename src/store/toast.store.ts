import { create } from 'zustand';

export interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a message for five seconds, in place of the last one. */
export const showToast = (toast: Toast): void => useToastStore.setState({ toast });

export const hideToast = (): void => useToastStore.setState({ toast: null });
