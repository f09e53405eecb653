import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import type { ParseResult } from "./fieldErrors";

const PERSONAL_LINE_TYPES = new Set(["MOBILE", "FIXED_LINE", "FIXED_LINE_OR_MOBILE"]);

// Brazilian conventions that libphonenumber does not read.
const CARRIER_PLACEHOLDER = /\b0? ?xx/i; // (0xx11) 3456-7890
const INTERNATIONAL_PREFIX = /^\(?00 ?(?=55)/; // 0055 11 3456-7890
const EXTENSION = /\b(?:ramal|r)[.:]? ?\d+\)?$/i; // 3456-7890 ramal 12

// A landline or a mobile without its area code.
const SUBSCRIBER_NUMBER = /^(?:[2-9]\d{7}|9\d{8})$/;

// E.164 of an area code and a mobile number of 8 digits, as mobiles had until 2016.
const EIGHT_DIGIT_MOBILE = /^\+55[1-9]{2}[6-9]\d{7}$/;
// 98765-432 has 8 digits too, but the missing one is not the leading 9.
const COMPLETE_LAST_GROUP = /\d{4}\D*$/;

/** Returns E.164. A number without a country code is read as Brazilian. */
export function parsePhone(text: string): ParseResult<string> {
  const numberText = text
    .replace(CARRIER_PLACEHOLDER, "0")
    .replace(INTERNATIONAL_PREFIX, "+")
    .replace(EXTENSION, "");
  const phone = parsePhoneNumberFromString(numberText, "BR");
  if (phone && EIGHT_DIGIT_MOBILE.test(phone.number) && COMPLETE_LAST_GROUP.test(numberText)) {
    return { success: false, code: "phone_ninth_digit_required" };
  }
  if (phone?.isValid() && PERSONAL_LINE_TYPES.has(phone.getType() ?? "")) {
    return { success: true, value: phone.number };
  }
  const isSubscriberNumber = SUBSCRIBER_NUMBER.test(numberText.replace(/^\+55|\D/g, ""));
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
