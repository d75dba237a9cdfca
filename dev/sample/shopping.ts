import type { Writer } from '@/db/database';

export async function addSampleShopping(_writer: Writer): Promise<void> {}
