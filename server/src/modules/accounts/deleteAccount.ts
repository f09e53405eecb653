import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { recordDeletedAccountSessions } from "../auth/sessions";
import { closeBookingsOfUser } from "../bookings/accountClosure";
import { redeemEmailCode } from "../emailCodes/redeemCode";
import { lockCurrentUser } from "../users/lockCurrentUser";
import { anonymizeBookings } from "../bookings/anonymizeBookings";
import { anonymizePayments } from "../payments/personalData";
import { anonymizeReceipts } from "../receipts/receiptParties";
import { anonymizeOffices, anonymizeUser, deletePrivateRows } from "./anonymization";
import { anonymizeAuditLog } from "./auditLog";

/** The caller holds the user's lock. `closeBookingsOfUser` takes the locks of the offices. */
async function deleteAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  user: { id: string; email: string },
): Promise<void> {
  await closeBookingsOfUser(dependencies, transaction, user);
  await anonymizeAuditLog(transaction, user.id);
  await anonymizeOffices(dependencies.jobQueue, transaction, user.id);
  await anonymizeBookings(transaction, user.id);
  await anonymizePayments(transaction, user.id);
  await anonymizeReceipts(transaction, user.id);
  await recordDeletedAccountSessions(transaction, user.id);
  await deletePrivateRows(transaction, user.id);
  await anonymizeUser(transaction, user.id, dependencies.clock.now());
}

export function deleteOwnAccount(dependencies: Dependencies, user: CurrentUser): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const userRow = await lockCurrentUser(transaction, user);
    await deleteAccount(dependencies, transaction, userRow);
  });
}

export function deleteAccountWithCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  return redeemEmailCode(
    dependencies,
    { purpose: "account_deletion", email, code },
    (transaction, id) => deleteAccount(dependencies, transaction, { id, email }),
  );
}
