export const ROLES = ["dentist", "advertiser"] as const;

export type Role = (typeof ROLES)[number];
