import type { Selectable, Updateable } from "kysely";

/** Who may receive a column's value, from the widest audience to the narrowest. */
type Audience =
  /** Every signed-in user. */
  | "everyone"
  /** Both parties of a booking. */
  | "parties"
  /** Both parties of a booking, once it is confirmed. */
  | "confirmedParties"
  /** The user whom the row describes, or who owns it. */
  | "self"
  /** No response holds the value. */
  | "server";

/** As `onDeletion`, leaves the column unchanged. */
export const KEEP = Symbol("keep");

/** One policy for each column of `Table`, so that an unclassified column is a type error. */
export type ColumnPolicies<Table, ExtraFields = unknown> = {
  [Column in keyof Selectable<Table>]: ExtraFields & {
    visibleTo: Audience;
    /** The value that account deletion writes. */
    onDeletion: Selectable<Table>[Column] | typeof KEEP;
  };
};

/** The columns whose policy has one of `Value` in `Field`. */
type MatchingColumn<Policies, Field extends string, Value> = {
  [Column in keyof Policies]: Policies[Column] extends Record<Field, Value> ? Column : never;
}[keyof Policies];

/** Every audience that includes the user whose row it is. */
export const SELF_AUDIENCES = ["everyone", "parties", "confirmedParties", "self"] as const;

/** Returns the allow-list of columns whose policy has one of `values` in `field`. */
export function listColumns<
  Field extends string,
  Policies extends Record<string, Record<Field, unknown>>,
  const Value,
>(
  policies: Policies,
  field: Field,
  values: readonly Value[],
): MatchingColumn<Policies, Field, Value>[] {
  return Object.entries(policies)
    .filter(([, policy]) => values.some((value) => value === policy[field]))
    .map(([column]) => column as MatchingColumn<Policies, Field, Value>);
}

export function pickColumns<Row, Column extends keyof Row>(
  row: Row,
  columns: readonly Column[],
): Pick<Row, Column> {
  return Object.fromEntries(columns.map((column) => [column, row[column]])) as Pick<Row, Column>;
}

/** Returns the `set` clause that anonymises a row. */
export function getErasedValues<Table>(policies: ColumnPolicies<Table>): Updateable<Table> {
  const entries = Object.entries<{ onDeletion: unknown }>(policies)
    .filter(([, { onDeletion }]) => onDeletion !== KEEP)
    .map(([column, { onDeletion }]) => [column, onDeletion]);
  return Object.fromEntries(entries) as Updateable<Table>;
}
