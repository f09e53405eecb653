import type { User } from "@meumocho/contracts";
import { useState } from "react";

import { useSessionStore } from "@/stores/sessionStore";

/** The signed-in user. `useRefreshUser` reads it from the server again. */
export function useCurrentUser(): User {
  const sessionUser = useSessionStore((state) => state.user);
  // An open sheet renders once more between sign-out and its unmounting.
  const [userAtMount] = useState(sessionUser);

  const user = sessionUser ?? userAtMount;
  if (!user) throw new Error("useCurrentUser must be called from a signed-in route");
  return user;
}
