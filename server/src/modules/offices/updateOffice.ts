import {
  applyScheduleChanges,
  EQUIPMENT,
  type OfficeChanges,
  type OfficeStatus,
  type PublishCheck,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOwnOffice, lockUser, type OfficeRow } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { applyAddressChanges, isSameAddress, type Address } from "./address";
import { computeOfficeFields, hasActiveFutureBookings, selectOffices } from "./officeRows";
import { changePrices, copyLocationToPrices, replacePrices } from "./prices";

const NEXT_STATUS: Record<OfficeStatus, OfficeStatus> = {
  draft: "published",
  published: "paused",
  paused: "published",
};

const PUBLISH_CHECK_FIELDS: Record<PublishCheck, string> = {
  photos_required: "media",
  price_required: "prices",
  location_required: "address",
  payout_required: "payoutAccount",
};

function assertValidStatusChange(office: OfficeRow, status: OfficeStatus): void {
  if (status !== NEXT_STATUS[office.status]) {
    throw new ProblemError(
      "office_status_conflict",
      `The status cannot change from "${office.status}" to "${status}"`,
    );
  }
  if (office.suspendedAt !== null) {
    throw new ProblemError("office_suspended", "A suspended office cannot be published");
  }
}

async function assertNoActiveBookings(
  transaction: Transaction,
  officeId: string,
  now: Date,
): Promise<void> {
  const bookedOffice = await transaction
    .selectFrom("offices")
    .select("id")
    .where("id", "=", officeId)
    .where(hasActiveFutureBookings(now))
    .executeTakeFirst();
  if (bookedOffice) {
    throw new ProblemError(
      "address_locked",
      "The address cannot change while the office has active future bookings",
    );
  }
}

/** Checks the stored prices and media, together with an `address` that is not stored yet. */
async function assertPublishChecksPass(
  transaction: Transaction,
  officeId: string,
  address: Address,
  now: Date,
): Promise<void> {
  const row = await selectOffices(transaction, now)
    .where("offices.id", "=", officeId)
    .executeTakeFirstOrThrow();
  const { unmetPublishChecks } = computeOfficeFields({ ...row, ...address });
  // No edit causes `payout_required`, so it does not block edits of a published office.
  const codes = unmetPublishChecks.filter(
    (code) => code !== "payout_required" || row.status !== "published",
  );
  if (codes.length === 0) return;
  throw new ProblemError("publish_blocked", `Unmet publish checks: ${codes.join(", ")}`, {
    errors: codes.map((code) => ({ field: PUBLISH_CHECK_FIELDS[code], code })),
  });
}

export function updateOffice(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  { prices, priceChanges, equipmentChanges, scheduleChanges = {}, ...changes }: OfficeChanges,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    const office = await lockOwnOffice(transaction, ownerId, officeId);

    const status = changes.status ?? office.status;
    if (status !== office.status) assertValidStatusChange(office, status);

    const address = applyAddressChanges(office, changes);
    if (!isSameAddress(address, office)) {
      await assertNoActiveBookings(transaction, officeId, clock.now());
    }

    if (prices) await replacePrices(transaction, officeId, prices);
    if (priceChanges) await changePrices(transaction, officeId, priceChanges);
    if (status === "published") {
      await assertPublishChecksPass(transaction, officeId, address, clock.now());
    }

    const equipment = EQUIPMENT.filter(
      (item) => equipmentChanges?.[item] ?? (changes.equipment ?? office.equipment).includes(item),
    );
    await transaction
      .updateTable("offices")
      .set({ ...changes, ...address, ...applyScheduleChanges(office, scheduleChanges), equipment })
      .where("id", "=", officeId)
      .execute();
    await copyLocationToPrices(transaction, officeId, address);
  });
}
