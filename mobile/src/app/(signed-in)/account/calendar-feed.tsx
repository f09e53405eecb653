export { CalendarFeedScreen as default } from "@/components/calendarFeed/CalendarFeedScreen";
