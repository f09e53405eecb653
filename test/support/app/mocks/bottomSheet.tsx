import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { View } from "react-native";

interface ModalProps {
  ref: Ref<unknown>;
  children: ReactNode;
  onChange(index: number): void;
  onDismiss(): void;
}

/** The library's own mock renders its content whether or not it was presented. */
function BottomSheetModal({ ref, children, onChange, onDismiss }: ModalProps) {
  const [isOpen, setIsOpen] = useState(false);
  const status = useRef<"closed" | "open" | "dismissing">("closed");
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  // As in the library, a dismissal before the opening animation leaves `status` at "dismissing".
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(status.current !== "dismissing"),
    dismiss() {
      status.current = status.current === "open" ? "closed" : "dismissing";
      setIsOpen(false);
    },
  }));

  // The library calls onChange and onDismiss after an animation, also for an unmounted sheet.
  useEffect(() => {
    if (!isOpen) return;
    queueMicrotask(() => {
      if (status.current === "dismissing") return;
      status.current = "open";
      handleChange(0);
    });
    return () => queueMicrotask(() => handleDismiss());
  }, [isOpen]);

  return isOpen && <View>{children}</View>;
}

export const bottomSheetMock = {
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
};
