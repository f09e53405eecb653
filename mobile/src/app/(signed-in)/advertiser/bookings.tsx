export { AdvertiserBookingsScreen as default } from "@/components/bookings/AdvertiserBookingsScreen";
