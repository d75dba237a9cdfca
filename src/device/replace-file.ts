import { File } from 'expo-file-system';

// `move` with `overwrite` deletes the target and then renames. So the new file first takes a name that
// says it is whole, and a kill between the two steps is mended by whoever next opens the target.

const successorOf = (target: File): File => new File(`${target.uri}.next`);

export function discard(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}

export async function finishReplacing(target: File): Promise<void> {
  if (target.exists || !successorOf(target).exists) return;
  // SQLite would play a journal left by the old file back into the new one.
  discard(new File(`${target.uri}-journal`));
  await successorOf(target).move(target);
}

export async function replaceFile(source: File, target: File): Promise<void> {
  await source.move(successorOf(target), { overwrite: true });
  discard(target);
  await finishReplacing(target);
}
