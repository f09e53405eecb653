import { EQUIPMENT, type Equipment } from "@meumocho/contracts";
import { z } from "zod";

/** One field for each item, so that the form tracks and sends each item's change separately. */
export const equipmentFormSchema = z.partialRecord(z.enum(EQUIPMENT), z.boolean());

export function toEquipmentValues(equipment: Equipment[]): z.input<typeof equipmentFormSchema> {
  return Object.fromEntries(EQUIPMENT.map((item) => [item, equipment.includes(item)]));
}
