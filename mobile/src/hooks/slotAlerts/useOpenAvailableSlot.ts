import type { Slot } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { getSelectionKey } from "@/helpers/office/availability";
import { openOffice } from "@/helpers/office/navigation";
import { setSelectedSlots } from "@/stores/checkoutStore";

/** Opens the office of a `slot_available` notification, with its slot selected. */
export function useOpenAvailableSlot(): (officeId: string, slot: Slot) => void {
  const queryClient = useQueryClient();
  return (officeId, slot) => {
    // The cached availability predates the notification, and would show the slot as taken.
    void queryClient.resetQueries({ queryKey: queryKeys.offices.availability(officeId) });
    setSelectedSlots(getSelectionKey(officeId, slot), [slot]);
    openOffice(officeId, slot);
  };
}
