import type { PublishCheck } from "@meumocho/contracts";
import type { Href } from "expo-router";

/** The screen on which the owner can meet `check`. */
export function getPublishCheckRoute(officeId: string, check: PublishCheck): Href {
  const routes: Record<PublishCheck, Href> = {
    photos_required: `/editor/${officeId}/media`,
    price_required: `/editor/${officeId}/prices`,
    location_required: `/editor/${officeId}/address`,
    payout_required: "/payout",
  };
  return routes[check];
}
