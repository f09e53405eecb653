import { router, type Href } from "expo-router";
import { useEffect } from "react";

import { consumeDeferredLink } from "@/stores/deferredLinkStore";

/** Opens the deep link that arrived before sign-in. An unknown path leads to the not-found route. */
export function useDeferredLink(): void {
  useEffect(() => {
    const path = consumeDeferredLink();
    if (path !== null) router.navigate(path as Href);
  }, []);
}
