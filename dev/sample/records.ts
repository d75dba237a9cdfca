import type { Writer } from '@/db/database';

export async function addSampleRecords(_writer: Writer): Promise<void> {}
