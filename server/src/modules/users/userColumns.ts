import {
  getErasedValues,
  KEEP,
  listColumns,
  SELF_AUDIENCES,
  type ColumnPolicies,
} from "../../db/columnPolicy";
import type { Users } from "../../db/schema";

export const USER_POLICIES = {
  id: { visibleTo: "everyone", onDeletion: KEEP },

  // A dentist sees the owner's name only once the booking is confirmed.
  fullName: { visibleTo: "parties", onDeletion: "" },
  cro: { visibleTo: "parties", onDeletion: null },
  croUf: { visibleTo: "parties", onDeletion: null },

  email: { visibleTo: "confirmedParties", onDeletion: "" },
  pendingEmail: { visibleTo: "self", onDeletion: null },
  phone: { visibleTo: "confirmedParties", onDeletion: "" },

  authSubject: { visibleTo: "self", onDeletion: KEEP },
  taxId: { visibleTo: "self", onDeletion: null },
  roles: { visibleTo: "self", onDeletion: [] },
  preferredRole: { visibleTo: "self", onDeletion: null },
  language: { visibleTo: "self", onDeletion: KEEP },
  deviceTimeZone: { visibleTo: "self", onDeletion: null },
  isPushEnabled: { visibleTo: "self", onDeletion: KEEP },
  isEmailEnabled: { visibleTo: "self", onDeletion: KEEP },
  areRemindersEnabled: { visibleTo: "self", onDeletion: KEEP },
  hasPasskey: { visibleTo: "self", onDeletion: false },
  // Refunds use the copy in `payments`.
  payoutAccountId: { visibleTo: "self", onDeletion: null },
  payoutAccountStatus: { visibleTo: "self", onDeletion: null },
  createdAt: { visibleTo: "self", onDeletion: KEEP },

  emailConfirmedAt: { visibleTo: "server", onDeletion: null },
  suspendedAt: { visibleTo: "server", onDeletion: KEEP },
  passwordHash: { visibleTo: "server", onDeletion: null },
  // `anonymizeUser` sets it from the clock.
  deletedAt: { visibleTo: "server", onDeletion: KEEP },
} satisfies ColumnPolicies<Users>;

export const OWN_USER_COLUMNS = listColumns(USER_POLICIES, "visibleTo", SELF_AUDIENCES);
export const ERASED_USER_VALUES = getErasedValues<Users>(USER_POLICIES);
