import type { Writer } from '@/db/database';

export async function addSampleSavings(_writer: Writer): Promise<void> {}
