import pTimeout from "p-timeout";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { PaymentGateway } from "./paymentGateway";

const PROVIDER_TIMEOUT_MS = 10_000;

/** Bounds a gateway call in time and turns its failure into a 503. Never call it in a transaction. */
export async function callProvider<Result>(
  { logger, paymentGateway }: Dependencies,
  call: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(call(paymentGateway), { milliseconds: PROVIDER_TIMEOUT_MS });
  } catch (error) {
    logger.warn({ error }, "payment provider call failed");
    throw new ProblemError(
      "payment_provider_unavailable",
      "The payment provider failed or timed out",
    );
  }
}
