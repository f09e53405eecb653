import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { FatalErrorBoundary } from "@/components/diagnostics/FatalErrorBoundary";
import { ApiProvider } from "@/providers/ApiProvider";
import { LanguageProvider } from "@/providers/LanguageProvider";
import { ServicesContext } from "@/providers/ServicesContext";
import { ThemeProvider } from "@/providers/ThemeProvider";
import type { Services } from "@/services/types";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <ApiProvider>
            <FatalErrorBoundary>
              <LanguageProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </LanguageProvider>
            </FatalErrorBoundary>
          </ApiProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
