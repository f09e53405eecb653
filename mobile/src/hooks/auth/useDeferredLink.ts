import { router, usePathname, type Href } from "expo-router";
import { useEffect } from "react";

import { consumeDeferredPath, setCurrentPath } from "@/stores/deferredLinkStore";

/**
 * After sign-in, opens the deep link that arrived before it, or the screen that a revoked session
 * had open. An unknown path leads to the not-found route.
 */
export function useDeferredLink(): void {
  const pathname = usePathname();

  useEffect(() => setCurrentPath(pathname), [pathname]);

  useEffect(() => {
    const path = consumeDeferredPath();
    if (path !== undefined) router.navigate(path as Href);
  }, []);
}
