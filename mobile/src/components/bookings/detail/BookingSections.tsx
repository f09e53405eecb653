import type { BookingDetail } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DentistActions } from "@/components/dentists/DentistActions";
import { PendingPayment } from "@/components/payment/PendingPayment";
import { RemedyGroup } from "@/components/remedies/RemedyGroup";
import { ReportNotice } from "@/components/remedies/ReportNotice";
import { createGroup } from "@/helpers/bookings/groups";
import { canCancel } from "@/helpers/bookings/status";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { OfficeLink } from "../OfficeLink";
import { RescheduleRequestCard } from "../reschedule/RescheduleRequestCard";
import { SlotsSection } from "../SlotsSection";
import { AddressSection } from "./AddressSection";
import { AmountsSection } from "./AmountsSection";
import { CalendarUpdateNotice } from "./CalendarUpdateNotice";
import { CancellationSection } from "./CancellationSection";
import { ContactActions } from "./ContactActions";
import { DateActions } from "./DateActions";
import { ExportGroup } from "./ExportGroup";
import { OfficeSnapshot } from "./OfficeSnapshot";
import { PartySection } from "./PartySection";
import { RefundNotices } from "./RefundNotices";
import { ReviewSection } from "./ReviewSection";
import { SeriesLink } from "./SeriesLink";
import { StatusCard } from "./StatusCard";
import { Timeline } from "./Timeline";

interface BookingSectionsProps {
  booking: BookingDetail;
  actions: BookingActions;
}

/** Most urgent first. A section that does not apply to the booking renders nothing. */
export function BookingSections({ booking, actions }: BookingSectionsProps): ReactNode {
  const { t } = useTranslation("bookings");

  return (
    <>
      {booking.status === "pending_payment" && <PendingPayment booking={booking} />}
      <OfficeLink booking={booking} />
      <View className="gap-3">
        <StatusCard booking={booking} />
        <CalendarUpdateNotice booking={booking} />
        <RescheduleRequestCard booking={booking} actions={actions} />
        <ReportNotice report={booking.report} />
        <RefundNotices booking={booking} />
        <SeriesLink booking={booking} />
      </View>
      {booking.status === "confirmed" && !booking.isOfficeSuspended && (
        <ContactActions booking={booking} />
      )}
      <ReviewSection booking={booking} />
      {booking.viewerRole === "dentist" && <AddressSection booking={booking} />}
      <DateActions booking={booking} />
      <PartySection booking={booking} />
      <SlotsSection title={t("slots.title")} slots={booking.slots} />
      <AmountsSection booking={booking} />
      <ExportGroup booking={booking} />
      <DentistActions booking={booking} />
      <RemedyGroup booking={booking} />
      {canCancel(booking) && (
        <CancellationSection
          booking={booking}
          onCancel={() => actions.openDialog({ type: "cancel", group: createGroup(booking) })}
        />
      )}
      <Timeline events={booking.events} />
      <OfficeSnapshot office={booking.office} />
    </>
  );
}
