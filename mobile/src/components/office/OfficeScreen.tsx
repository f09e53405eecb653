import type { ReactNode } from "react";

import { QueryState, Screen, ScrollArea, StackHeader, Text } from "@/components/ui";
import { useOffice } from "@/hooks/office/useOffice";

export function OfficeScreen({ officeId }: { officeId: string }): ReactNode {
  const officeQuery = useOffice(officeId);
  return (
    <Screen>
      <StackHeader title={officeQuery.data?.title ?? ""} />
      <QueryState query={officeQuery}>
        {(office) => (
          <ScrollArea>
            <Text>{office.description}</Text>
          </ScrollArea>
        )}
      </QueryState>
    </Screen>
  );
}
