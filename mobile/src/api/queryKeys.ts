/**
 * Every query key, grouped by resource. A key starts with its group's `all`, so invalidating `all`
 * refreshes the whole group.
 */
export const queryKeys = {
  checkoutQuote: (request: object) => ["checkoutQuote", request],
  currentUser: ["currentUser"],
  offices: {
    all: ["offices"],
    detail: (officeId: string) => ["offices", "detail", officeId],
    availability: (officeId: string) => ["offices", "availability", officeId],
    reviews: (officeId: string) => ["offices", "reviews", officeId],
    userBlocks: ["offices", "userBlocks"],
  },
  bookings: {
    all: ["bookings"],
    detail: (bookingId: string) => ["bookings", "detail", bookingId],
  },
  notifications: {
    all: ["notifications"],
  },
} as const;
