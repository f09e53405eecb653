/**
 * Every query key, grouped by resource. A key starts with its group's `all`, so invalidating `all`
 * refreshes the whole group.
 */
export const queryKeys = {
  addressSuggestions: (query: object) => ["addressSuggestions", query],
  legalTexts: (language: string) => ["legalTexts", language],
  passkeys: ["passkeys"],
  supportContact: ["supportContact"],
  checkoutQuote: (request: object) => ["checkoutQuote", request],
  rescheduleOptions: (bookingId: string) => ["rescheduleOptions", bookingId],
  offices: {
    all: ["offices"],
    calendars: ["offices", "calendar"],
    agendas: ["offices", "calendar", "agenda"],
    agenda: (rangeName: string) => ["offices", "calendar", "agenda", rangeName],
    calendarMonth: (officeId: string, month = "current") => [
      "offices",
      "calendar",
      officeId,
      month,
    ],
    searches: ["offices", "search"],
    search: (query: object) => ["offices", "search", query],
    favourites: ["offices", "favourites"],
    hasPublished: ["offices", "hasPublished"],
    detail: (officeId: string) => ["offices", "detail", officeId],
    allDetails: ["offices", "detail"],
    ownPages: ["offices", "ownPages"],
    availability: (officeId: string) => ["offices", "availability", officeId],
    reviews: (officeId: string) => ["offices", "reviews", officeId],
    userBlocks: ["offices", "userBlocks"],
  },
  bookings: {
    all: ["bookings"],
    earnings: (filter: { month?: string; officeId?: string }) => ["bookings", "earnings", filter],
    currentMonthTotals: ["bookings", "currentMonthTotals"],
    detail: (bookingId: string) => ["bookings", "detail", bookingId],
    allDetails: ["bookings", "detail"],
    list: (role: string, segment: string) => ["bookings", "list", role, segment],
    allLists: ["bookings", "list"],
    series: (seriesId: string) => ["bookings", "series", seriesId],
    allSeries: ["bookings", "series"],
  },
  notifications: {
    all: ["notifications"],
    inboxes: ["notifications", "inbox"],
    inbox: (language: string) => ["notifications", "inbox", language],
    badges: ["notifications", "badges"],
  },
  locationPermission: ["locationPermission"],
  locationSuggestions: (query: object) => ["locationSuggestions", query],
  citySuggestions: (query: object) => ["citySuggestions", query],
} as const;
