export { NewOfficeScreen as default } from "@/components/editor/NewOfficeScreen";
