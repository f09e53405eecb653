export { MyDentistsScreen as default } from "@/components/dentists/MyDentistsScreen";
