import { router } from "expo-router";
import { useEffect } from "react";

import { markPickInterrupted } from "@/stores/mediaPickStore";

/**
 * Android can kill the app while the camera or the picker is in front. On the next launch this
 * reopens the media step, where `useAddMedia` collects the selection.
 */
export function useInterruptedPick(): void {
  useEffect(() => {
    const officeId = markPickInterrupted();
    if (officeId !== null) router.navigate(`/editor/${officeId}/media`);
  }, []);
}
