import { MAX_SLOTS_PER_CHECKOUT, type Availability, type Slot } from "@meumocho/contracts";

import {
  findOwnHold,
  getSelectionKey,
  isOccupiedBy,
  isSlotAvailable,
  listSearchedSlots,
  type SlotFilter,
} from "@/helpers/office/availability";
import { toggleSlot } from "@/helpers/office/slots";
import { setSelectedSlots, useCheckoutStore } from "@/stores/checkoutStore";

export interface SlotSelection {
  /** In chronological order. */
  slots: Slot[];
  /** Selected, and neither available nor in the dentist's hold. The next change removes them. */
  unavailableSlots: Slot[];
  canToggleSlot(slot: Slot): boolean;
  toggleSlot(slot: Slot): void;
  clearSlots(): void;
}

/** Until the dentist changes it, the selection is the slot that the search filter names. */
export function useSlotSelection(
  officeId: string,
  availability: Availability | undefined,
  slotFilter: SlotFilter,
): SlotSelection {
  const selectionKey = getSelectionKey(officeId, slotFilter);
  const storedSlots = useCheckoutStore((state) => state.selections[selectionKey]);
  const selectedSlots =
    storedSlots ?? (availability ? listSearchedSlots(availability, slotFilter) : []);
  const slots = selectedSlots.filter(
    (slot) => !availability || isSlotAvailable(availability, slot),
  );
  const ownHold = availability && findOwnHold(availability);

  return {
    slots,
    unavailableSlots: selectedSlots.filter(
      (slot) => !slots.includes(slot) && !(ownHold && isOccupiedBy(ownHold, slot)),
    ),
    canToggleSlot: (slot) => toggleSlot(slots, slot).length <= MAX_SLOTS_PER_CHECKOUT,
    toggleSlot: (slot) => setSelectedSlots(selectionKey, toggleSlot(slots, slot)),
    clearSlots: () => setSelectedSlots(selectionKey, []),
  };
}
