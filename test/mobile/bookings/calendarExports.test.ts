import { getCalendarChanges } from "@/helpers/bookings/calendarExports";

const KEPT_SLOT = { date: "2027-03-01", period: "morning" };
const OLD_SLOT = { date: "2027-03-08", period: "afternoon" };
const NEW_SLOT = { date: "2027-03-10", period: "morning" };

const slotChange = { oldSlots: [KEPT_SLOT, OLD_SLOT], newSlots: [KEPT_SLOT, NEW_SLOT] };
const movedBooking = {
  id: "booking",
  slots: slotChange.newSlots,
  events: [{ type: "reschedule_accepted", slotChange }],
};

it.each([
  ["saved with the export", slotChange.oldSlots],
  ["read from the timeline, for an export by 0.1.0", null],
])("finds only the moved slot when the exported slots are %s", (_source, exportedSlots) => {
  expect(getCalendarChanges(movedBooking, { booking: exportedSlots })).toMatchObject({
    missingSlots: [NEW_SLOT],
    outdatedSlots: [OLD_SLOT],
  });
});
