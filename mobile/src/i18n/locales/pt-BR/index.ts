import account from "./account.json";
import auth from "./auth.json";
import bookings from "./bookings.json";
import calendar from "./calendar.json";
import calendarFeed from "./calendarFeed.json";
import checkout from "./checkout.json";
import common from "./common.json";
import dentists from "./dentists.json";
import earnings from "./earnings.json";
import editor from "./editor.json";
import errors from "./errors.json";
import moderation from "./moderation.json";
import notifications from "./notifications.json";
import office from "./office.json";
import payout from "./payout.json";
import profile from "./profile.json";
import remedies from "./remedies.json";
import reschedule from "./reschedule.json";
import reviews from "./reviews.json";
import search from "./search.json";
import slotAlerts from "./slotAlerts.json";
import statistics from "./statistics.json";

export const ptBR = {
  account,
  auth,
  bookings,
  calendar,
  calendarFeed,
  checkout,
  common,
  dentists,
  earnings,
  editor,
  errors,
  moderation,
  notifications,
  office,
  payout,
  profile,
  remedies,
  reschedule,
  reviews,
  search,
  slotAlerts,
  statistics,
};
