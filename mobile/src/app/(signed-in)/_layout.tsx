export { SignedInNavigator as default } from "@/components/navigation/SignedInNavigator";
