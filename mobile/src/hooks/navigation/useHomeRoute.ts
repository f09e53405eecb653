import type { Href } from "expo-router";

import { useActiveRole, useIsSignedIn } from "@/stores/sessionStore";

export function useHomeRoute(): Href {
  const isSignedIn = useIsSignedIn();
  const role = useActiveRole();

  if (!isSignedIn) return "/sign-in";
  if (role === null) return "/role-choice";
  return role === "dentist" ? "/dentist/search" : "/advertiser/offices";
}
