import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Sheets and modals draw above the navigator, and would cover a screen that a push or link opens. */
export function useDismissOnBlur(isOpen: boolean, onDismiss: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onDismiss);

  useEffect(() => {
    if (isOpen) return navigation.addListener("blur", () => handleBlur());
  }, [isOpen, navigation]);
}
