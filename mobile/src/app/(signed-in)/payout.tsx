export { PayoutScreen as default } from "@/components/payout/PayoutScreen";
