export { RegularDentistsScreen as default } from "@/components/dentists/RegularDentistsScreen";
