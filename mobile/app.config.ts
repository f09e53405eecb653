import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "br.com.meumocho.app";

const config: ExpoConfig = {
  name: "Meu Mocho",
  slug: "meumocho",
  scheme: "meumocho",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android"],
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: ["expo-router"],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
