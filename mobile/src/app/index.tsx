export { HomeRedirect as default } from "@/components/navigation/HomeRedirect";
