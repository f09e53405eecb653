export { YearlyStatementScreen as default } from "@/components/earnings/YearlyStatementScreen";
