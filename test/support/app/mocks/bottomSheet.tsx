import type { BottomSheetModalProps } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

type ModalProps = Omit<BottomSheetModalProps, "children"> & {
  ref: Ref<unknown>;
  children: ReactNode;
};

/** The library's own mock renders its content whether or not it was presented. */
function BottomSheetModal({ ref, children, footerComponent: Footer, ...props }: ModalProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isOpenRef = useRef(false);
  const footerPosition = useSharedValue(0);

  function changeOpenState(shouldOpen: boolean) {
    if (isOpenRef.current === shouldOpen) return;
    isOpenRef.current = shouldOpen;
    setIsOpen(shouldOpen);
    props.onChange?.(shouldOpen ? 0 : -1, 0, 0);
    if (!shouldOpen) props.onDismiss?.();
  }

  useImperativeHandle(ref, () => ({
    present: () => changeOpenState(true),
    dismiss: () => changeOpenState(false),
    close: () => changeOpenState(false),
  }));

  if (!isOpen) return null;
  return (
    <View>
      {children}
      {Footer && <Footer animatedFooterPosition={footerPosition} />}
    </View>
  );
}

export const bottomSheetMock = {
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
};
