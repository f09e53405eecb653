import type { Transaction } from "../../db/database";
import type { Dependencies, TransactionDependencies } from "../../dependencies";

export type OperandName =
  "bookingId" | "email" | "officeId" | "paymentIntentId" | "reportId" | "reviewId" | "userId";

export interface Options {
  amountCents?: number;
  wholePayment?: boolean;
  reason?: string;
}

export type Values<Operand extends OperandName = OperandName> = Record<Operand, string> & Options;

export interface Command<Operand extends OperandName = OperandName> {
  operands: Operand[];
  /** Besides `reason`, which every command takes. */
  options?: (keyof Options)[];
  isReasonRequired?: boolean;
  /** A read-only command writes no audit row. */
  isReadOnly?: boolean;
  /** Runs before the transaction. A command that has it needs all of the server's settings. */
  readProvider?(dependencies: Dependencies, values: Values<Operand>): Promise<void>;
  /** Returns the text to print. */
  run(
    dependencies: TransactionDependencies,
    transaction: Transaction,
    values: Values<Operand>,
  ): Promise<string>;
}

/** Limits the type of `values` to the command's own `operands`. */
export function defineCommand<Operand extends OperandName>(command: Command<Operand>): Command {
  return command;
}
