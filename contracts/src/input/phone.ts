import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import type { ParseResult } from "./fieldErrors";

const PERSONAL_LINE_TYPES = new Set(["MOBILE", "FIXED_LINE", "FIXED_LINE_OR_MOBILE"]);

/** Returns E.164. A number without a country code is read as Brazilian. */
export function parsePhone(text: string): ParseResult<string> {
  const phone = parsePhoneNumberFromString(text, "BR");
  if (phone?.isValid() && PERSONAL_LINE_TYPES.has(phone.getType() ?? "")) {
    return { success: true, value: phone.number };
  }
  const isSubscriberNumber = /^\d{8,9}$/.test(phone?.nationalNumber ?? "");
  return {
    success: false,
    code: isSubscriberNumber ? "phone_area_code_required" : "phone_invalid",
  };
}

/** Formats an E.164 number for display: nationally if it is Brazilian. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === "BR" ? phone.formatNational() : phone.formatInternational();
}
