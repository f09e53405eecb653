import { formatPhone, parsePhone, phoneField } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("phone", () => {
  it.each([
    "(11) 9 8765-4321",
    "011987654321",
    "5511987654321",
    "+55 11 98765-4321",
    "+55 (011) 98765-4321",
    "(0xx11) 98765-4321",
    "0XX 11 98765-4321",
    "0 21 11 98765-4321",
    "0055 11 98765-4321",
    "11.98765.4321",
    "11 98765–4321",
    "\u202a+55\u00a011\u00a098765\u20114321\u202c",
    "WhatsApp: (11) 98765-4321",
    "tel:+5511987654321",
  ])("reads %j as +5511987654321", (text) => {
    expect(phoneField.parse(text)).toBe("+5511987654321");
  });

  it.each([
    ["55 99123-4567", "+5555991234567"],
    ["55 55 99123-4567", "+5555991234567"],
    ["11 3456-7890", "+551134567890"],
    ["(11) 3456-7890 ramal 12", "+551134567890"],
    ["(11) 3456-7890 (r. 12)", "+551134567890"],
    ["+351 912 345 678", "+351912345678"],
  ])("reads %j as %s", (text, expected) => {
    expect(phoneField.parse(text)).toBe(expected);
  });

  it.each([
    ["98765-4321", "phone_area_code_required"],
    ["3456-7890", "phone_area_code_required"],
    ["+55 98765-4321", "phone_area_code_required"],
    ["+55 31 8765-4321", "phone_ninth_digit_required"],
    ["(031) 9876-5432", "phone_ninth_digit_required"],
    ["553187654321", "phone_ninth_digit_required"],
    ["(11) 7654-3210", "phone_ninth_digit_required"],
    ["11 3456-789", "phone_invalid"],
    ["11 98765-432", "phone_invalid"],
    ["(11) 98765-43210", "phone_invalid"],
    ["(20) 98765-4321", "phone_invalid"],
    ["+31 98765-4321", "phone_invalid"],
    ["0800 123 4567", "phone_invalid"],
    ["(11) 98765-4321 / (11) 3456-7890", "phone_invalid"],
    ["não tenho", "phone_invalid"],
  ])("refuses %j as %s", (text, code) => {
    expect(parsePhone(text)).toEqual({ success: false, code });
  });

  it.each([
    ["+5511987654321", "(11) 98765-4321"],
    ["+351912345678", "+351 912 345 678"],
  ])("formats %s as %s", (e164, expected) => {
    expect(formatPhone(e164)).toBe(expected);
  });
});
