import { readFile } from "node:fs/promises";

import type {
  PaymentMethod,
  PaymentRejectionReason,
  PayoutAccountStatus,
} from "@meumocho/contracts";
import type { Clock } from "@meumocho/server/adapters/clock";
import type {
  ProviderPayment,
  ProviderRefund,
  Split,
} from "@meumocho/server/modules/payments/paymentGateway";
import { CamelCasePlugin, Kysely, PostgresDialect, type Generated } from "kysely";
import type pg from "pg";

export interface FakeProviderBehaviour {
  /** False fails every call before it takes effect. */
  isAvailable: boolean;
  /** True fails every call after it has taken effect. */
  losesResponses: boolean;
  /** The status of a new refund. "failed" simulates an insufficient owner balance. */
  refundOutcome: ProviderRefund["status"];
  /** If set, every new payment is rejected with it. */
  rejectionReason: PaymentRejectionReason | null;
  /** True rejects a payment whose payer has no `taxId`. */
  requiresTaxId: boolean;
  /** With "oauth", the account id is revealed only in exchange for the return's `code`. */
  onboarding: "hosted" | "oauth";
}

export const DEFAULT_BEHAVIOUR: FakeProviderBehaviour = {
  isAvailable: true,
  losesResponses: false,
  refundOutcome: "succeeded",
  rejectionReason: null,
  requiresTaxId: false,
  onboarding: "hosted",
};

export interface FakeProviderTables {
  behaviour: FakeProviderBehaviour;
  payoutAccounts: {
    id: Generated<string>;
    status: Generated<PayoutAccountStatus>;
    authorizationCode: string | null;
  };
  onboardingLinks: {
    id: Generated<string>;
    payoutAccountId: string;
    returnUrl: string;
    /** Null for hosted onboarding. */
    state: string | null;
  };
  payments: Split & {
    id: Generated<string>;
    /** The id that a charge webhook carries instead of `id`. */
    chargeId: Generated<string>;
    deduplicationKey: string | null;
    method: PaymentMethod;
    payoutAccountId: string;
    returnUrl: string;
    status: Generated<ProviderPayment["status"]>;
    createdAt: Date;
    expiresAt: Date | null;
    paidAt: Date | null;
  };
  refunds: Split &
    Omit<ProviderRefund, "refundId" | "split"> & {
      id: Generated<string>;
      position: Generated<number>;
      paymentId: string;
      createdAt: Date;
    };
}

/** The first argument of every function in this directory. */
export interface FakeProvider {
  db: Kysely<FakeProviderTables>;
  clock: Clock;
}

export const IDEMPOTENCY_KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function openFakeProvider(pool: pg.Pool, clock: Clock): Promise<FakeProvider> {
  await pool.query(await readFile(new URL("schema.sql", import.meta.url), "utf8"));
  const db = new Kysely<FakeProviderTables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { db: db.withSchema("fake_provider"), clock };
}

export function getProviderBehaviour({ db }: FakeProvider): Promise<FakeProviderBehaviour> {
  return db.selectFrom("behaviour").selectAll().executeTakeFirstOrThrow();
}

export async function setProviderBehaviour(
  { db }: FakeProvider,
  changes: Partial<FakeProviderBehaviour>,
): Promise<void> {
  await db.updateTable("behaviour").set(changes).execute();
}
