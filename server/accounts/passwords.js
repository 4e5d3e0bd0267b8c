import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter. The library's default is argon2id.
const bytesOf = (password) => Buffer.from(password.normalize('NFKC'));

export const hashPassword = (password) => hash(bytesOf(password));

let decoy;

/** Takes as long without a hash, so that timing does not tell which emails have an account. */
export async function passwordMatches(passwordHash, password) {
  decoy ??= hashPassword(randomUUID());
  return verify(passwordHash ?? (await decoy), bytesOf(password));
}
