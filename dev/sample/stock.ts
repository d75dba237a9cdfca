import type { Writer } from '@/db/database';

export async function addSampleStock(_writer: Writer): Promise<void> {}
