export { EarningsScreen as default } from "@/components/earnings/EarningsScreen";
