import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookingDetailScreen } from "@/components/bookings/detail/BookingDetailScreen";

export default function BookingDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingDetailScreen key={id} bookingId={id} />;
}
