import { createHmac } from 'node:crypto';

/**
 * Returns the hexadecimal HMAC-SHA256 of `parts`. Without `secret`, low-entropy `parts` such as a
 * six-digit code cannot be recovered by brute force.
 */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
