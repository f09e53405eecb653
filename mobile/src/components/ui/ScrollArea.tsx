import { useScrollToTop } from "expo-router";
import { useRef, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { useRefreshControl } from "@/hooks/ui/useRefreshControl";
import { useScrollContentStyle } from "@/hooks/ui/useScrollContentStyle";
import { SPACING } from "@/tokens/metrics";

interface ScrollAreaProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a Screen, with page padding and section spacing between its children. */
export function ScrollArea({ onRefresh, children }: ScrollAreaProps): ReactNode {
  const contentStyle = useScrollContentStyle(SPACING.section);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}
