import { emailField, parseEmail } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("e-mail", () => {
  it.each([
    "Ana.Souza@Example.com ",
    "\u200bana.souza@example.com\n",
    "mailto:ana.souza@example.com",
    "Ana Souza <ana.souza@example.com>",
    "ana.souza@example.com.",
    "ana.souza @example.com",
  ])("reads %j as ana.souza@example.com", (text) => {
    expect(emailField.parse(text)).toBe("ana.souza@example.com");
  });

  it.each([
    ["ana+mocho@example.com.br", "ana+mocho@example.com.br"],
    ["d’avila@example.com", "d'avila@example.com"],
  ])("reads %j as %s", (text, expected) => {
    expect(emailField.parse(text)).toBe(expected);
  });

  it.each([
    "ana@example",
    "ana@example,com",
    "ana souza@example.com",
    "joão@example.com",
    "ana@example.com, bia@example.com",
    "ana@example.com, Bia <bia@example.com>",
  ])("refuses %j", (text) => {
    expect(parseEmail(text)).toEqual({ success: false, code: "email_invalid" });
  });
});
