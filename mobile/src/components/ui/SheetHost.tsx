import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useReducer, type ReactNode } from "react";
import { View } from "react-native";

const OpenCountContext = createContext<(change: number) => void>(() => undefined);

/** Draws every Sheet above `children`, which TalkBack skips while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, addToOpenCount] = useReducer((count, change: number) => count + change, 0);

  return (
    <OpenCountContext value={addToOpenCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

/** The root of an open Sheet. VoiceOver skips its siblings, which are the screens and other sheets. */
export function SheetContainer({ children }: { children?: ReactNode }): ReactNode {
  const addToOpenCount = use(OpenCountContext);

  useEffect(() => {
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [addToOpenCount]);

  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}
