import { parseCommandLine } from "@meumocho/server/cli/operator/parseCommandLine";
import { describe, expect, it } from "vitest";

import { scripts } from "../../../package.json";

const ID = "0a000000-0000-4000-8000-000000000000";
const REFUND_USAGE =
  "Usage: npm run operator:refund-booking -- BOOKING_ID [--amount-cents N] [--reason TEXT]";
const AMOUNT_ERROR = "--amount-cents must be a positive integer, in digits only";

describe("parseCommandLine", () => {
  it("parses the operands and options in any order", () => {
    const commandLine = ["refund-booking", "--reason", " Ticket 7 ", ID, "--amount-cents=500"];

    expect(parseCommandLine(commandLine, {}).values).toEqual({
      bookingId: ID,
      amountCents: 500,
      reason: "Ticket 7",
    });
  });

  it("normalises the case of an id and of an e-mail address", () => {
    const { values } = parseCommandLine(["change-email", ID.toUpperCase(), "Ana@Example.com"], {});

    expect(values).toEqual({ userId: ID, email: "ana@example.com" });
  });

  it.each([
    [[], "BOOKING_ID must be a UUID"],
    [["42"], "BOOKING_ID must be a UUID"],
    [[ID, "5000"], "Unexpected argument '5000'"],
    [[ID, "--amount", "50"], "Unknown option '--amount'"],
    [[ID, "--whole-payment"], "Unknown option '--whole-payment'"],
    [[ID, "--amount-cents", "22.000"], AMOUNT_ERROR],
    [[ID, "--amount-cents", "0"], AMOUNT_ERROR],
    [[ID, "--amount-cents", ""], AMOUNT_ERROR],
    [[ID, "--amount-cents", "-5"], "Option '--amount-cents' argument is ambiguous"],
  ])("refuses refund-booking %j in one line", (commandArguments, expectedCause) => {
    expect(() => parseCommandLine(["refund-booking", ...commandArguments], {})).toThrow(
      new Error(`${expectedCause}. ${REFUND_USAGE}`),
    );
  });

  it("refuses an option that npm consumed", () => {
    const environment = { npm_config_amount_cents: "500" };

    expect(() => parseCommandLine(["refund-booking", ID], environment)).toThrow(
      '--amount-cents must come after "--"',
    );
  });

  it("requires --reason for settle-refund", () => {
    expect(() => parseCommandLine(["settle-refund", ID], {})).toThrow("--reason must be");
  });

  it("has one command per operator script of package.json", () => {
    const commandNames = Object.keys(scripts).flatMap((name) => name.split("operator:").slice(1));

    expect(() => parseCommandLine([], {})).toThrow(
      new Error(`The command must be one of: ${commandNames.join(", ")}`),
    );
  });
});
