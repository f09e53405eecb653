export { DentistBookingsScreen as default } from "@/components/bookings/DentistBookingsScreen";
