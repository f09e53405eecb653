export { MyOfficesScreen as default } from "@/components/editor/MyOfficesScreen";
