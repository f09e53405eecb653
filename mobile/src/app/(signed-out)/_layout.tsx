export { SignedOutNavigator as default } from "@/components/navigation/SignedOutNavigator";
