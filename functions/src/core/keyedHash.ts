import { createHmac } from 'node:crypto';

/** Returns the hexadecimal HMAC of `parts`. Without `secret`, short values cannot be enumerated. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
