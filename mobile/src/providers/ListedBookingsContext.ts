import type { Booking } from "@meumocho/contracts";
import { createContext } from "react";

/** The bookings of the enclosing list, among which each office has at most one review prompt. */
export const ListedBookingsContext = createContext<readonly Booking[]>([]);
