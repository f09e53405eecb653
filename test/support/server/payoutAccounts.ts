import { setPayoutAccountStatus } from "../../fakes/paymentProvider/payoutAccounts";
import { getSuccessBody } from "../factories/apiClient";

/** The provider withdraws the owner's verification, and the server learns of it. */
export async function restrictPayoutAccount(server, owner) {
  await setPayoutAccountStatus(server.provider, owner.user.payoutAccountId, "restricted");
  await getSuccessBody(owner.post("/me/payout-account/sync"));
}
