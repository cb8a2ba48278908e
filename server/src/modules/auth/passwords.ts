import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they compose accented letters.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's default: argon2id with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so timing does not show whether an account exists. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
