import { createHash } from 'node:crypto';

const HASH_LENGTH = 16;

/** Returns a truncated SHA-256 of a buffer, or of any other value's JSON text. */
export function computeHash(value: unknown): string {
  const data = Buffer.isBuffer(value) ? value : JSON.stringify(value);
  return createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);
}
