import { parseArgs } from "node:util";

import { emailField, idField } from "@meumocho/contracts";
import { z } from "zod";

import { accountCommands } from "./accountCommands";
import type { Command, OperandName, Options, Values } from "./command";
import { moderationCommands } from "./moderationCommands";
import { refundCommands } from "./refundCommands";

export interface Invocation {
  name: string;
  command: Command;
  values: Values;
}

interface Operand {
  placeholder: string;
  schema: z.ZodType;
  /** Completes the error message "<placeholder> must be …". */
  requirement: string;
}

/** An option without a `placeholder` is a boolean flag. */
type Option = Omit<Operand, "placeholder"> & { flag: string; placeholder?: string };

const COMMANDS = new Map(
  Object.entries({ ...accountCommands, ...moderationCommands, ...refundCommands }),
);

const UUID = { schema: idField, requirement: "a UUID" };
const TEXT = { schema: z.string().trim().min(1), requirement: "a non-empty text" };

const OPERANDS: Record<OperandName, Operand> = {
  bookingId: { placeholder: "BOOKING_ID", ...UUID },
  email: { placeholder: "EMAIL", schema: emailField, requirement: "an e-mail address" },
  officeId: { placeholder: "OFFICE_ID", ...UUID },
  paymentIntentId: { placeholder: "PAYMENT_INTENT_ID", ...TEXT },
  reportId: { placeholder: "REPORT_ID", ...UUID },
  reviewId: { placeholder: "REVIEW_ID", ...UUID },
  userId: { placeholder: "USER_ID", ...UUID },
};

const OPTIONS: Record<keyof Options, Option> = {
  amountCents: {
    flag: "amount-cents",
    placeholder: "N",
    // Digits only: Number() would read "22.000" as 22.
    schema: z
      .string()
      .regex(/^[1-9]\d*$/)
      .transform(Number),
    requirement: "a positive integer, in digits only",
  },
  wholePayment: { flag: "whole-payment", schema: z.boolean(), requirement: "a flag" },
  reason: { flag: "reason", placeholder: "TEXT", ...TEXT },
};

function listOptionNames({ options = [] }: Command): (keyof Options)[] {
  return [...options, "reason"];
}

function isOptionRequired(command: Command, optionName: keyof Options): boolean {
  return optionName === "reason" && command.isReasonRequired === true;
}

function formatUsage(name: string, command: Command): string {
  const operands = command.operands.map((operandName) => OPERANDS[operandName].placeholder);
  const options = listOptionNames(command).map((optionName) => {
    const { flag, placeholder } = OPTIONS[optionName];
    const text = placeholder ? `--${flag} ${placeholder}` : `--${flag}`;
    return isOptionRequired(command, optionName) ? text : `[${text}]`;
  });
  return ["Usage: npm run", `operator:${name}`, "--", ...operands, ...options].join(" ");
}

function parseValue(
  label: string,
  { schema, requirement }: Operand | Option,
  input: unknown,
): unknown {
  const result = schema.safeParse(input);
  if (!result.success) throw new Error(`${label} must be ${requirement}`);
  return result.data;
}

function parseValues(command: Command, args: string[], environment: NodeJS.ProcessEnv): Values {
  const options = listOptionNames(command).map((name) => ({ name, ...OPTIONS[name] }));
  const { positionals, values: flagValues } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      options.map(({ flag, placeholder }) => [flag, { type: placeholder ? "string" : "boolean" }]),
    ),
  });
  const extraOperand = positionals[command.operands.length];
  if (extraOperand !== undefined) throw new Error(`Unexpected argument '${extraOperand}'`);

  const values: Record<string, unknown> = {};
  for (const [index, name] of command.operands.entries()) {
    values[name] = parseValue(OPERANDS[name].placeholder, OPERANDS[name], positionals[index]);
  }
  for (const option of options) {
    const { flag, name } = option;
    // Without "--", npm consumes `--amount-cents=N`, and the command would refund the default amount.
    if (`npm_config_${flag.replaceAll("-", "_")}` in environment) {
      throw new Error(`--${flag} must come after "--"`);
    }
    if (flagValues[flag] === undefined && !isOptionRequired(command, name)) continue;
    values[name] = parseValue(`--${flag}`, option, flagValues[flag]);
  }
  return values as unknown as Values;
}

/** `commandLine` starts with the command's name. An error's message is one line, with the usage. */
export function parseCommandLine(
  [name = "", ...args]: string[],
  environment: NodeJS.ProcessEnv,
): Invocation {
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(`The command must be one of: ${[...COMMANDS.keys()].sort().join(", ")}`);
  }
  try {
    return { name, command, values: parseValues(command, args, environment) };
  } catch (error) {
    // The messages of parseArgs continue with hints, some on further lines.
    const [firstSentence] = (error as Error).message.split(/\.\s/);
    throw new Error(`${firstSentence}. ${formatUsage(name, command)}`);
  }
}
