export { DataCreditsScreen as default } from "@/components/legal/DataCreditsScreen";
