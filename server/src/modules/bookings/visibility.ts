import { ROLES, type Role } from "@meumocho/contracts";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";

import type { DB } from "../../db/schema";

const builder = expressionBuilder<DB, "bookings">();

/**
 * An owner sees a booking once it is paid. A dentist sees all of theirs, except a checkout that
 * failed before the provider gave a way to pay.
 */
export function isVisibleInRole(userId: string, role: Role): Expression<SqlBool> {
  return role === "advertiser"
    ? builder("bookings.ownerId", "=", userId).and("bookings.paidAt", "is not", null)
    : builder("bookings.dentistId", "=", userId).and(
        "bookings.statusReason",
        "is distinct from",
        "payment_unavailable",
      );
}

export function isVisibleTo(userId: string): Expression<SqlBool> {
  return builder.or(ROLES.map((role) => isVisibleInRole(userId, role)));
}
