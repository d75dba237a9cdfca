import type { Writer } from '@/db/database';

export async function addSampleWardrobe(_writer: Writer): Promise<void> {}
