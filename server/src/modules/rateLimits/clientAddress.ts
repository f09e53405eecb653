import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** The client's IPv4 address, or its IPv6 /64 prefix, within which one subscriber can pick any address. */
export function getClientAddress({ ip }: Request): string {
  // `ip` is undefined once the socket has closed, and a proxy can forward any text.
  if (ip === undefined || !ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
