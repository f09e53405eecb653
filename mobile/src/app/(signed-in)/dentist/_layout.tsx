export { DentistTabs as default } from "@/components/navigation/DentistTabs";
