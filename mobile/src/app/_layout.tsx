export { CrashScreen as ErrorBoundary } from "@/components/diagnostics/CrashScreen";
export { RootNavigator as default } from "@/components/navigation/RootNavigator";
