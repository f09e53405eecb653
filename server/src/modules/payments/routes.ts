import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getUser } from "../users/userRows";
import { completeOnboarding, createPayoutLink } from "./onboarding";
import { syncPayoutAccount } from "./payoutAccounts";
import { renderReturnPage } from "./returnPage";

export const paymentRoutes = [
  defineRoute(endpoints.createPayoutLink, (dependencies, { user, origin }) =>
    createPayoutLink(dependencies, user, origin),
  ),
  defineRoute(endpoints.syncPayoutAccount, async (dependencies, context) => {
    const user = await getUser(dependencies.db, context.user.id);
    if (user.payoutAccountId === null) return user;
    const status = await syncPayoutAccount(dependencies, user.payoutAccountId);
    return { ...user, payoutAccountStatus: status, payoutVerified: status === "verified" };
  }),
  defineRoute(endpoints.returnToBooking, async (_dependencies, { params, request, response }) => {
    response.send(renderReturnPage(request, `bookings/${params.id}`));
  }),
  defineRoute(endpoints.returnToPayout, async (dependencies, { origin, request, response }) => {
    const { searchParams } = new URL(request.originalUrl, origin);
    const failure = await completeOnboarding(dependencies, origin, searchParams);
    response.send(renderReturnPage(request, "payout", failure));
  }),
];
