import { createHmac } from 'node:crypto';

/** Without `secret`, a short value cannot be recovered from its hash by enumeration. */
export function createKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
