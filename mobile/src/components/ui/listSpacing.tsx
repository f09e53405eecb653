import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/tokens/metrics";

function ItemSeparator(): ReactNode {
  return <View style={{ height: SPACING.item }} />;
}

/**
 * FlatList props that replace `gap`. If an edge of the render window falls in a `gap`, it belongs to
 * no cell, and FlatList mounts every item up to that end of the list.
 */
export const LIST_SPACING = {
  ItemSeparatorComponent: ItemSeparator,
  ListHeaderComponentStyle: { paddingBottom: SPACING.item },
  ListFooterComponentStyle: { paddingTop: SPACING.item },
};
