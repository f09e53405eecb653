import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { View } from "react-native";

interface ModalProps {
  ref: Ref<unknown>;
  children: ReactNode;
  onDismiss(): void;
}

/** The library's own mock renders its content whether or not it was presented. */
function BottomSheetModal({ ref, children, onDismiss }: ModalProps) {
  const [isOpen, setIsOpen] = useState(false);
  const handleDismiss = useEffectEvent(onDismiss);

  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss: () => setIsOpen(false),
  }));

  // The library calls onDismiss after its closing animation, also for a sheet that was unmounted.
  useEffect(() => {
    if (isOpen) return () => queueMicrotask(() => handleDismiss());
  }, [isOpen]);

  return isOpen && <View>{children}</View>;
}

export const bottomSheetMock = {
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
};
