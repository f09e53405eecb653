import { MAX_SLOTS_PER_CHECKOUT, type Availability, type Slot } from "@meumocho/contracts";

import { isSlotAvailable } from "@/helpers/office/availability";
import { toggleSlot } from "@/helpers/office/slots";
import { setSelectedSlots, useCheckoutStore } from "@/stores/checkoutStore";

export interface SlotSelection {
  /** In chronological order. */
  slots: Slot[];
  /** Picked, and no longer available. The next change of the selection forgets them. */
  takenSlots: Slot[];
  canToggle(slot: Slot): boolean;
  toggle(slot: Slot): void;
  clear(): void;
}

export function useSlotSelection(
  officeId: string,
  availability: Availability | undefined,
): SlotSelection {
  const pickedSlots = useCheckoutStore((state) => state.slotsByOfficeId[officeId]) ?? [];
  const takenSlots = pickedSlots.filter(
    (slot) => availability && !isSlotAvailable(availability, slot),
  );
  const slots = pickedSlots.filter((slot) => !takenSlots.includes(slot));

  return {
    slots,
    takenSlots,
    canToggle: (slot) => toggleSlot(slots, slot).length <= MAX_SLOTS_PER_CHECKOUT,
    toggle: (slot) => setSelectedSlots(officeId, toggleSlot(slots, slot)),
    clear: () => setSelectedSlots(officeId, []),
  };
}
