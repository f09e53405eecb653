import { z } from "zod";

import type { ParseResult } from "./fieldErrors";
import { normalizeLine } from "./text";

const emailAddressSchema = z.email().max(254);

/** Also reads an address as it is pasted from a mail client, a link or the end of a sentence. */
export function parseEmail(text: string): ParseResult<string> {
  const address = normalizeLine(text)
    .toLowerCase()
    .replace(/^[^<>@]*<([^<>]*)>$/, "$1")
    .replace(/^mailto:|[.,;]$/g, "")
    // Phone keyboards add a space after a suggested word, and curl apostrophes.
    .replace(/ ?@ ?/, "@")
    .replaceAll("’", "'");
  const result = emailAddressSchema.safeParse(address);
  return result.success
    ? { success: true, value: result.data }
    : { success: false, code: "email_invalid" };
}
