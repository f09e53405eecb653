import type { CalendarDay } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface HolidayListProps {
  holidays: CalendarDay[];
  className?: string;
}

export function HolidayList({ holidays, className }: HolidayListProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <View className={mergeClassNames("gap-1 px-3", className)}>
      {holidays.map(({ date, holidayName }) => (
        <Text key={date} variant="caption">
          <Text variant="caption" color="danger-text" className="font-semibold">
            {formatDate(date, "short")}
          </Text>
          {` · ${holidayName}`}
        </Text>
      ))}
    </View>
  );
}
