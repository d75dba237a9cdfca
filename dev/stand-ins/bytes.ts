import { fromHex } from '@exodus/bytes/hex.js';

import type { Sha256 } from '@/domain/backup/seal';
import type { Connection } from '@/services/database';

export const sha256: Sha256 = async (bytes) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>));

export const blobOf = (...parts: Uint8Array[]): Blob => new Blob(parts as Uint8Array<ArrayBuffer>[]);

export const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

/**
 * expo-sqlite's worker hands a blob over as a view of its whole heap, all of which the browser then
 * copies. So a photo crosses as text.
 */
export const withPhotosAsText = (connection: Connection): Connection => ({
  exec: connection.exec,
  query: (sql, params) =>
    sql.startsWith('SELECT bytes FROM')
      ? connection
          .query(`SELECT hex(bytes) FROM (${sql})`, params)
          .then((rows) => rows.map(([hex]) => [fromHex(String(hex))]))
      : connection.query(sql, params),
});
