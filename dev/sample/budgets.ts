import type { Writer } from '@/db/database';

export async function addSampleBudgets(_writer: Writer): Promise<void> {}
