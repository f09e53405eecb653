export { BlockedUsersScreen as default } from "@/components/moderation/BlockedUsersScreen";
