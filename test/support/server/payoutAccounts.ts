import { setPayoutAccountStatus } from "../../fakes/paymentProvider/payoutAccounts";
import { getSuccessBody } from "../factories/apiClient";

/** Sets the owner's payout account to "restricted" at the provider, and synchronises the server. */
export async function restrictPayoutAccount(server, owner) {
  await setPayoutAccountStatus(server.provider, owner.user.payoutAccountId, "restricted");
  await getSuccessBody(owner.post("/me/payout-account/sync"));
}
