import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { createContext, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDismissOnBlur } from "@/hooks/ui/useDismissOnBlur";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useSinglePress } from "@/hooks/ui/useSinglePress";
import { useTheme } from "@/hooks/ui/useTheme";
import { SPACING } from "@/tokens/metrics";

import { ActionBar } from "./ActionBar";
import { IconButton } from "./IconButton";
import { SheetContainer } from "./SheetHost";
import { Text } from "./Text";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const ANIMATION = { duration: 250 };
/** Exceeds the tallest status bar. The top inset is unusable: it is 0 under the offline banner. */
const TOP_MARGIN = 72;

export const IsInsideSheetContext = createContext(false);

interface SheetContentProps {
  title: string;
  /** Called for the close button, a swipe, a tap outside, Android's back button and a navigation. */
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** For content whose height keeps changing, such as type-ahead results. */
  isFullHeight?: boolean;
}

/**
 * A modal bottom sheet, as tall as its scrolling content. The content renders in a portal above the
 * navigator, so it sees no context of the screen, and a text field's state belongs inside it.
 */
export function Sheet({ isOpen, isFullHeight = false, ...contentProps }: SheetProps): ReactNode {
  const { onClose } = contentProps;
  const { colors } = useTheme();
  const modalRef = useRef<BottomSheetModal>(null);
  // `dismiss()` on a modal that has not opened makes the library ignore every later `present()`.
  const isPresentedRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);

  useHardwareBack(isOpen, onClose);
  useDismissOnBlur(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    if (!isOpen && !hasOpened) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen, hasOpened]);

  // The library also reports the dismissal of a sheet that was unmounted while open.
  useEffect(() => {
    return () => {
      isPresentedRef.current = false;
    };
  }, []);

  function handleDismiss(): void {
    setHasOpened(false);
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default VoiceOver treats the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={TOP_MARGIN}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      onChange={(index) => setHasOpened(index >= 0)}
      onDismiss={handleDismiss}
    >
      <IsInsideSheetContext value>
        <SheetContent {...contentProps} />
      </IsInsideSheetContext>
    </BottomSheetModal>
  );
}

// The library's own tap handler would close the sheet on the second tap of the double tap that opened it.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  const handlePress = useSinglePress(close);
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <Pressable aria-hidden onPress={handlePress} className="flex-1" />
    </BottomSheetBackdrop>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

// The sheet is sized by its scroll content, which must therefore include the header and
// `footerHeight`.
function SheetContent({ title, onClose, footer, children }: SheetContentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.page + (footer ? footerHeight : insets.bottom);

  return (
    <View onAccessibilityEscape={onClose} className="flex-1">
      <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
        <View>
          <View className="flex-row items-center bg-card pb-1 pl-4 pr-1.5">
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t("actions.close")} color="muted" onPress={onClose} />
          </View>
        </View>
        <View className="gap-4 px-4" style={{ paddingBottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View className="absolute inset-x-0 bottom-0">
          <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionBar>
        </View>
      )}
    </View>
  );
}
