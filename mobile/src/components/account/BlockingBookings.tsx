import type { Problem } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LinkRow, Notice, SettingsGroup } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface BlockingBookingsProps {
  bookings: NonNullable<Problem["bookings"]>;
}

/** The confirmed bookings for which the server refused to delete the account. */
export function BlockingBookings({ bookings }: BlockingBookingsProps): ReactNode {
  const { t } = useTranslation(["account", "errors"]);
  const { formatDate } = useFormatter();

  return (
    <View className="gap-3">
      <Notice
        tone="danger"
        title={t("deletion.refusedTitle")}
        message={t("errors:request.has_confirmed_bookings")}
      />
      <SettingsGroup>
        {bookings.map(({ id, role, officeTitle, date }) => (
          <LinkRow
            key={id}
            icon="bookings"
            label={officeTitle}
            description={`${formatDate(date)} · ${t(`deletion.role.${role}`)}`}
            href={`/bookings/${id}`}
          />
        ))}
      </SettingsGroup>
    </View>
  );
}
