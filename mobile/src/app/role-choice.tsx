export { RoleChoiceScreen as default } from "@/components/auth/RoleChoiceScreen";
