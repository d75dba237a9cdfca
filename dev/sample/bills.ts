import type { Writer } from '@/db/database';

export async function addSampleBills(_writer: Writer): Promise<void> {}
