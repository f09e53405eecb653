import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Meu Mocho",
  slug: "meumocho-preview",
  scheme: "meumocho",
  userInterfaceStyle: "automatic",
  platforms: ["web"],
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
