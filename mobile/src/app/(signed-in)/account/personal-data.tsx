export { PersonalDataScreen as default } from "@/components/account/PersonalDataScreen";
