export { RoleChoiceScreen as default } from "@/components/account/RoleChoiceScreen";
