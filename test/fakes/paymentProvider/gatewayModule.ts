// A PAYMENT_GATEWAY_MODULE that runs the production entry against the fake provider.
import { systemClock } from "@meumocho/server/adapters/clock";
import { createPool } from "@meumocho/server/db/database";
import { createLogger } from "@meumocho/server/logger";

import { createFakePaymentGateway } from "./gateway";
import { openFakeProvider } from "./state";

const POOL_SIZE = 4;

// A provider stays up when our database is down, so fault tests give the fake a direct address.
const databaseUrl = process.env.FAKE_PROVIDER_DATABASE_URL ?? process.env.DATABASE_URL;
if (!databaseUrl) throw new Error("FAKE_PROVIDER_DATABASE_URL or DATABASE_URL is required");

const pool = createPool(databaseUrl, createLogger("warn"), POOL_SIZE);

export default createFakePaymentGateway(await openFakeProvider(pool, systemClock));
