// JavaScript, because a worker thread loads this file without the TypeScript loader.
import bcrypt from "bcryptjs";

/** @param {{ password: string, cost: number }} task */
export function hashPassword({ password, cost }) {
  return bcrypt.hashSync(password, cost);
}

/** @param {{ password: string, hash: string }} task */
export function verifyPassword({ password, hash }) {
  return bcrypt.compareSync(password, hash);
}
