export { OwnerBookingsScreen as default } from "@/components/bookings/OwnerBookingsScreen";
