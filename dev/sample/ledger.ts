import type { Writer } from '@/db/database';

export async function addSampleLedger(_writer: Writer): Promise<void> {}
