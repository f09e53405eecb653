import { z } from "zod";

import type { ParseResult } from "./fieldErrors";

const emailAddressSchema = z.email().max(254);

export function parseEmail(text: string): ParseResult<string> {
  const result = emailAddressSchema.safeParse(text.trim().toLowerCase());
  return result.success
    ? { success: true, value: result.data }
    : { success: false, code: "email_invalid" };
}
