export const EQUIPMENT_BY_GROUP = {
  clinical: [
    "ambidextrous_unit",
    "high_speed_handpiece",
    "low_speed_handpiece",
    "vacuum_pump",
    "curing_light",
    "ultrasonic_scaler",
    "air_polisher",
  ],
  imaging: [
    "periapical_xray",
    "digital_xray_sensor",
    "panoramic_xray",
    "cbct_scanner",
    "intraoral_camera",
    "intraoral_scanner",
  ],
  specialty: [
    "endodontic_motor",
    "apex_locator",
    "operating_microscope",
    "implant_motor",
    "piezosurgery_unit",
    "low_level_laser",
    "nitrous_oxide_sedation",
  ],
  sterilisation: ["autoclave", "ultrasonic_cleaner", "pouch_sealer"],
  services: ["dental_assistant", "receptionist", "disposable_supplies"],
  amenities: ["air_conditioning", "wifi", "parking", "wheelchair_access", "storage_locker"],
} as const;

export type EquipmentGroup = keyof typeof EQUIPMENT_BY_GROUP;
export type Equipment = (typeof EQUIPMENT_BY_GROUP)[EquipmentGroup][number];

export const EQUIPMENT_GROUPS = Object.keys(EQUIPMENT_BY_GROUP) as EquipmentGroup[];
export const EQUIPMENT: Equipment[] = Object.values(EQUIPMENT_BY_GROUP).flat();
