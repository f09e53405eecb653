import { useState, type ReactNode } from "react";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScrollContentStyle } from "@/hooks/ui/useScrollContentStyle";
import { SPACING } from "@/tokens/metrics";

import { ActionBar } from "./ActionBar";
import { Screen } from "./Screen";

/** The height below the caret for the rest of the field and its error. */
const CARET_MARGIN = 56;
/** The height of the button that follows the last field of a form without a footer. */
const INLINE_BUTTON_HEIGHT = 56;

interface FormScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard. Put the form's ErrorNotice here, before its button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ header, footer, children }: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle(SPACING.page);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={CARET_MARGIN + (footer ? footerHeight : INLINE_BUTTON_HEIGHT)}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ActionBar
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
          >
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
