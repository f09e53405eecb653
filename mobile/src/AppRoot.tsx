import "../global.css";

import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import type { Services } from "@/services/types";

import { AppProviders } from "./AppProviders";

const routeContext = require.context("./app");

// The providers render an empty view while they read the saved state.
void SplashScreen.preventAutoHideAsync();

function Router(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return <ExpoRoot context={routeContext} />;
}

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <Router />
    </AppProviders>
  );
}
