export { OwnerTabs as default } from "@/components/navigation/OwnerTabs";
