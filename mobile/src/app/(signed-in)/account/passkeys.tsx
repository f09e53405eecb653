export { PasskeysScreen as default } from "@/components/account/PasskeysScreen";
