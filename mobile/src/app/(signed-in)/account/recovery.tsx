export { AccountRecoveryScreen as default } from "@/components/account/AccountRecoveryScreen";
