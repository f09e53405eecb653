import { Platform } from "react-native";

import { formatFullAddress, type Address, type Locality } from "@/helpers/office/address";

/** Opens Apple Maps on iOS, and the map app that the user prefers on Android. */
export function buildDirectionsUrl(address: Address, locality: Locality): string {
  const point = `${address.lat},${address.lng}`;
  // A map app can mistake a room number for the street number.
  const query = encodeURIComponent(formatFullAddress({ ...address, complement: null }, locality));
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?ll=${point}&q=${query}`
    : `geo:${point}?q=${query}`;
}

/** `phone` is in E.164. */
export function buildWhatsAppUrl(phone: string): string {
  return `https://wa.me/${phone.replace("+", "")}`;
}
