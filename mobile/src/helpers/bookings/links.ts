import { Platform } from "react-native";

import { formatFullAddress, type Address, type Locality } from "@/helpers/office/address";

/** Opens the confirmed pin in Apple Maps on iOS, and in the user's default map app on Android. */
export function buildDirectionsUrl(address: Address, locality: Locality): string {
  const point = `${address.lat},${address.lng}`;
  // The label omits `complement`, which a map app can mistake for the street number.
  // In a geo: URI, parentheses delimit the label, and a `q` without the point is a text search.
  const label = encodeURIComponent(
    formatFullAddress({ ...address, complement: null }, locality).replace(/[()]/g, ""),
  );
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?ll=${point}&q=${label}`
    : `geo:${point}?q=${point}(${label})`;
}

/** An HTTPS URL for sharing, which opens on either platform and without a map app. */
export function buildMapUrl({ lat, lng }: Address): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
}

/** `phone` is in E.164. */
export function buildWhatsAppUrl(phone: string): string {
  return `https://wa.me/${phone.replace("+", "")}`;
}
