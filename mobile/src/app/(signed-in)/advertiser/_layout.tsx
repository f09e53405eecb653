export { AdvertiserTabs as default } from "@/components/navigation/AdvertiserTabs";
