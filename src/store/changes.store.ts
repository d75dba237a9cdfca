import { createStore } from 'zustand';

const changes = createStore(() => 0);

export const noteChange = (): void => changes.setState((count) => count + 1);

/** Calls the listener after each write, catch-up and import. Returns the way to stop. */
export const onDataChange = (listener: () => void): (() => void) => changes.subscribe(listener);
