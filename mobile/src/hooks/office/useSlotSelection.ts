import { MAX_SLOTS_PER_CHECKOUT, type Availability, type Slot } from "@meumocho/contracts";

import { isSlotAvailable, listSearchedSlots, type SlotFilter } from "@/helpers/office/availability";
import { toggleSlot } from "@/helpers/office/slots";
import { setSelectedSlots, useCheckoutStore } from "@/stores/checkoutStore";

export interface SlotSelection {
  /** In chronological order. */
  slots: Slot[];
  /** Picked, and no longer available. The next change of the selection forgets them. */
  takenSlots: Slot[];
  canToggleSlot(slot: Slot): boolean;
  toggleSlot(slot: Slot): void;
  clearSlots(): void;
}

/** Until the dentist changes it, the selection is the slot that they searched for. */
export function useSlotSelection(
  officeId: string,
  availability: Availability | undefined,
  slotFilter: SlotFilter,
): SlotSelection {
  const storedSlots = useCheckoutStore((state) => state.slotsByOfficeId[officeId]);
  const pickedSlots =
    storedSlots ?? (availability ? listSearchedSlots(availability, slotFilter) : []);
  const takenSlots = pickedSlots.filter(
    (slot) => availability && !isSlotAvailable(availability, slot),
  );
  const slots = pickedSlots.filter((slot) => !takenSlots.includes(slot));

  return {
    slots,
    takenSlots,
    canToggleSlot: (slot) => toggleSlot(slots, slot).length <= MAX_SLOTS_PER_CHECKOUT,
    toggleSlot: (slot) => setSelectedSlots(officeId, toggleSlot(slots, slot)),
    clearSlots: () => setSelectedSlots(officeId, []),
  };
}
