import { router } from "expo-router";

import { useHomeRoute } from "./useHomeRoute";

/** A screen that a deep link opened has no history, so going back from it leads to the first tab. */
export function useGoBack(): () => void {
  const homeRoute = useHomeRoute();
  return () => (router.canGoBack() ? router.back() : router.replace(homeRoute));
}
