import "@expo/metro-runtime";
import "./preview.css";

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { BackHandler, TextInput } from "react-native";

import { AppRoot } from "@/AppRoot";

import { applyFontScale, resetFontScale } from "./fontScale";
import { createPreviewServices } from "./services/createPreviewServices";

// BottomSheetTextInput calls this function, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => {} });
// The screenshot script calls these.
Object.assign(globalThis, { applyFontScale, resetFontScale });

// Browser scripts store `apiUrl`: Metro's cache would keep an inlined port from an earlier run.
const apiUrl = localStorage.getItem("apiUrl") ?? process.env.EXPO_PUBLIC_API_URL;
const services = createPreviewServices(apiUrl ?? "http://localhost:3000");

function PreviewApp(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(PreviewApp);
