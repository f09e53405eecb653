import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { FatalErrorBoundary } from "@/components/diagnostics/FatalErrorBoundary";
import type { Services } from "@/services/types";

import { ApiProvider } from "./ApiProvider";
import { LanguageProvider } from "./LanguageProvider";
import { ServicesContext } from "./ServicesContext";
import { ThemeProvider } from "./ThemeProvider";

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
