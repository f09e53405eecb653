import { formatMoney, PAYOUT_ACCOUNT_STATUSES } from "@meumocho/contracts";
import { html } from "@meumocho/server/http/html";
import { renderHtmlPage } from "@meumocho/server/http/htmlPage";
import { Router } from "express";
import { z } from "zod";

import { getFakePayment, succeedPayment } from "../../../test/fakes/paymentProvider/payments";
import { submitOnboarding } from "../../../test/fakes/paymentProvider/payoutAccounts";
import { sendWebhook } from "../../../test/fakes/paymentProvider/webhooks";
import type { DevServer } from "../types";

const onboardingFormSchema = z.object({ status: z.enum(PAYOUT_ACCOUNT_STATUSES) });
const cardFormSchema = z.object({ outcome: z.enum(["approved", "declined"]) });

const ONBOARDING_FORM = html`<form method="post">
  <p>A real provider asks for identity and bank details here.</p>
  <p><button name="status" value="verified">Verify the account</button></p>
  <p><button name="status" value="pending">Leave it under review</button></p>
  <p><button name="status" value="restricted">Restrict it</button></p>
</form>`;

/** The pages that a real provider hosts. They take no card number and no personal data. */
export function createHostedPageRouter({ provider, url }: DevServer): Router {
  const router = Router();

  router.get("/onboarding/:id", (_request, response) => {
    response.send(renderHtmlPage("en", "Fake payout onboarding", ONBOARDING_FORM));
  });

  router.post("/onboarding/:id", async ({ body, params }, response) => {
    const { status } = onboardingFormSchema.parse(body);
    const result = await submitOnboarding(provider, params.id, status);
    if (!result) {
      response.status(410).send(renderHtmlPage("en", "This link was already used", html``));
      return;
    }
    await sendWebhook(url, { payoutAccountIds: [result.payoutAccountId] });
    response.redirect(303, result.redirectUrl.href);
  });

  router.get("/checkout/:id", async ({ params, query }, response) => {
    const { ownerCents, platformCents } = await getFakePayment(provider, params.id);
    const form = html`<form method="post">
      <p>
        ${formatMoney(ownerCents + platformCents, "en")}.
        ${query.declined ? "The card was declined. Try another one." : "No card is needed."}
      </p>
      <p><button name="outcome" value="approved">Pay</button></p>
      <p><button name="outcome" value="declined">Decline the card</button></p>
    </form>`;
    response.send(renderHtmlPage("en", "Fake card payment", form));
  });

  router.post("/checkout/:id", async ({ body, params }, response) => {
    const isApproved = cardFormSchema.parse(body).outcome === "approved";
    const { returnUrl } = await getFakePayment(provider, params.id);
    // A declined attempt sends a webhook too, and leaves the payment pending.
    if (isApproved) await succeedPayment(provider, params.id);
    await sendWebhook(url, { paymentIntentIds: [params.id] });
    response.redirect(303, isApproved ? returnUrl : "?declined=1");
  });

  return router;
}
