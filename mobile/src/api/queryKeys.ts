/**
 * Every query key, grouped by resource. A key starts with its group's `all`, so invalidating `all`
 * refreshes the whole group.
 */
export const queryKeys = {
  currentUser: ["currentUser"],
  offices: {
    all: ["offices"],
    detail: (officeId: string) => ["offices", "detail", officeId],
  },
  bookings: {
    all: ["bookings"],
    detail: (bookingId: string) => ["bookings", "detail", bookingId],
  },
  notifications: {
    all: ["notifications"],
  },
} as const;
