export { NotificationsTabScreen as default } from "@/components/notifications/NotificationsScreen";
