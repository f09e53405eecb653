import { router, type Href } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

import { ActionRow } from "./ActionRow";

type LinkRowProps = Omit<ComponentProps<typeof ActionRow>, "onPress"> & { href: Href };

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactNode {
  return <ActionRow onPress={() => router.navigate(href)} {...rowProps} />;
}
