import { createHmac } from "node:crypto";

/**
 * HMAC-SHA-256 of `parts`, whose first element names the use. Without `secret`, a copy of the
 * database does not allow a brute-force search for a short input such as a code or an IP address.
 */
export function computeKeyedHash(secret: string, parts: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}
