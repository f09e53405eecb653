import type { ReactNode } from "react";
import { View } from "react-native";

import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

/** The initials of the first and last names of `fullName`, ignoring a leading "Dr." or "Dra.". */
function getInitials(fullName: string): string {
  const [firstName = "", ...otherNames] = fullName.replace(/^dra?\.? /i, "").split(" ");
  const lastName = otherNames.pop() ?? "";
  return [firstName, lastName].map((name) => [...name][0]?.toUpperCase()).join("");
}

/** `fullName` is null for a deleted account. */
export function Avatar({ fullName }: { fullName: string | null }): ReactNode {
  if (fullName === null) return <IconCircle icon="person" tone="neutral" />;

  return (
    <View aria-hidden className="size-12 items-center justify-center rounded-full bg-brand-tint">
      <Text variant="heading" color="brand-text" allowFontScaling={false}>
        {getInitials(fullName)}
      </Text>
    </View>
  );
}
