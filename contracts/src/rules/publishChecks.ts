export const MIN_PHOTOS_TO_PUBLISH = 3;

export const PUBLISH_CHECKS = [
  "photos_required",
  "price_required",
  "location_required",
  "payout_required",
] as const;

export type PublishCheck = (typeof PUBLISH_CHECKS)[number];

export interface PublishCandidate {
  photoCount: number;
  priceCount: number;
  street: string | null;
  number: string | null;
  neighbourhood: string | null;
  city: string | null;
  lat: number | null;
  payoutVerified: boolean;
}

export function listUnmetPublishChecks(office: PublishCandidate): PublishCheck[] {
  const { street, number, neighbourhood, city, lat } = office;
  const isMet: Record<PublishCheck, boolean> = {
    photos_required: office.photoCount >= MIN_PHOTOS_TO_PUBLISH,
    price_required: office.priceCount > 0,
    location_required: ![street, number, neighbourhood, city, lat].includes(null),
    payout_required: office.payoutVerified,
  };
  return PUBLISH_CHECKS.filter((check) => !isMet[check]);
}
