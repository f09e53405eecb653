import { renderAsync } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import type { ReactElement } from "react";

import { AppProviders } from "@/AppProviders";

import { createFakeDevice } from "./fakes/createFakeDevice";

/** Renders `element` as the only route, inside the app's providers and without a server. */
export function renderComponent(element: ReactElement) {
  const { services } = createFakeDevice("http://localhost", {});
  return renderAsync(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext({ index: () => element })} location="/" />
    </AppProviders>,
  );
}
