import "../global.css";

import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { AppProviders } from "@/providers/AppProviders";
import type { Services } from "@/services/types";

const routeContext = require.context("./app");

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
