import { useQueryClient } from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';

import type { Write } from '@/db/database';
import { describeError } from '@/i18n/describe-error';
import { noteChange } from '@/store/changes.store';
import { hideToast, showToast, type Toast, useToastStore } from '@/store/toast.store';
import type { Workflow } from '@/workflows/context';

import { refresh, screensRead } from './refresh';
import { useApp } from './use-app';

export interface Action<Args extends unknown[], Result> {
  /** For a button: a failure is shown as a toast. */
  run(...args: Args): void;
  /** For a form, or when something follows: a failure is thrown to the caller. */
  attempt(...args: Args): Promise<Result>;
}

/** The action for a write from `db/` or a workflow: `ActionOf<typeof saveNote>`. */
export type ActionOf<Job> = Job extends (context: never, ...args: infer Args) => Promise<infer Result>
  ? Action<Args, Result>
  : never;

interface Feedback<Args extends unknown[], Result> {
  /** The toast to show once the write is committed, if any. A write that gives null shows none. */
  message(result: Exclude<Result, null>, ...args: Args): string | null;
  /** The write that the toast's Undo runs, given the first one's result. */
  undo?: Write<[NonNullable<Result>], unknown>;
  /** For an Undo that puts rows back as they were, which is right only until something else is written. */
  untilNextWrite?: boolean;
  /** Holds back the toast and the caller until the screens have read the change, so that all change together. */
  withScreens?: boolean;
  /** A second button for the toast. */
  action?(result: Exclude<Result, null>, ...args: Args): Toast['action'];
}

export const showFailure = (error: unknown): void =>
  showToast({ message: describeError(error), failed: true });

/** It stays the same from render to render, so rows that hold it are not drawn again. */
export function useAction<Args extends unknown[], Result>(
  job: (...args: Args) => Promise<Result>,
): Action<Args, Result> {
  const attempt = useLatestCallback(job);
  return { attempt, run: (...args) => void attempt(...args).catch(showFailure) };
}

/** Runs a workflow that changes data, then refreshes every screen. */
export function useWorkflow<Args extends unknown[], Result>(
  workflow: Workflow<Args, Result>,
): Action<Args, Result> {
  const app = useApp();
  const client = useQueryClient();
  return useAction(async (...args: Args) => {
    const { toast } = useToastStore.getState();
    const result = await workflow(app, ...args);
    // The first half of a double tap may have shown its own in the meantime, which stays.
    if (toast?.untilNextWrite && useToastStore.getState().toast === toast) hideToast();
    noteChange();
    refresh(app, client).catch(showFailure);
    return result;
  });
}

/** Runs a write from `db/` in one transaction, refreshes every screen, and offers Undo. */
export function useWrite<Args extends unknown[], Result>(
  write: Write<Args, Result>,
  feedback?: NoInfer<Feedback<Args, Result>>,
): Action<Args, Result> {
  const client = useQueryClient();
  const writing = useWorkflow(({ database }, ...args: Args) => database.write(write, ...args));
  const reversal = useWorkflow(({ database }, revert: Write<[], unknown>) => database.write(revert));

  const untilNextWrite = feedback?.untilNextWrite;

  const undoFor = (result: Result): (() => void) | undefined => {
    const revert = feedback?.undo;
    if (!revert || result === null || result === undefined) return undefined;
    // An Undo that fails is offered again, since it may hold the only copy of a deleted record.
    const undo = (): void =>
      void reversal
        .attempt((writer) => revert(writer, result))
        .catch((error: unknown) =>
          showToast({ message: describeError(error), failed: true, undo, untilNextWrite }),
        );
    return undo;
  };

  return useAction(async (...args: Args) => {
    const result = await writing.attempt(...args);
    // A second tap finds nothing to do, and must leave the first one's Undo on offer.
    if (result === null || !feedback) return result;
    if (feedback.withScreens) await screensRead(client);
    const done = result as Exclude<Result, null>;
    const message = feedback.message(done, ...args);
    const action = feedback.action?.(done, ...args);
    if (message) showToast({ message, undo: undoFor(result), untilNextWrite, action });
    return result;
  });
}
