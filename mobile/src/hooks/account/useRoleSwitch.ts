import type { Role } from "@meumocho/contracts";
import { useState } from "react";

import { useApi } from "@/providers/ApiContext";
import { setActiveRole } from "@/stores/sessionStore";

import { useCurrentUser } from "./useCurrentUser";
import { useUserMutation } from "./useUpdateUser";

interface RoleSwitch {
  /** Shows the tabs of `role`, after adding it to the account if necessary. */
  switchRole(role: Role): void;
  isPending: boolean;
  error: unknown;
  /** Props for CroSheet, which opens when the dentist role lacks a CRO. */
  croSheet: { isOpen: boolean; onClose(): void };
}

export function useRoleSwitch(): RoleSwitch {
  const user = useCurrentUser();
  const { mutate: addRole, isPending, error } = useUserMutation(useApi().addRole);
  const [isCroSheetOpen, setIsCroSheetOpen] = useState(false);

  function switchRole(role: Role): void {
    if (user.roles.includes(role)) setActiveRole(role);
    else if (role === "dentist" && user.cro === null) setIsCroSheetOpen(true);
    else addRole({ params: { role } }, { onSuccess: () => setActiveRole(role) });
  }

  const croSheet = { isOpen: isCroSheetOpen, onClose: () => setIsCroSheetOpen(false) };
  return { switchRole, isPending, error, croSheet };
}
