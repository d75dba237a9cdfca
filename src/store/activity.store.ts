import { createStore } from 'zustand';

const activity = createStore(() => 0);

export const noteActivity = (): void => activity.setState((count) => count + 1);

/** Calls the listener whenever the user touches, types or scrolls a list. Returns the way to stop. */
export const onActivity = (listener: () => void): (() => void) => activity.subscribe(listener);
