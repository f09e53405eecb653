export { SupportScreen as default } from "@/components/legal/SupportScreen";
