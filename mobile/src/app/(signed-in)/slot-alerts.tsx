export { SlotAlertsScreen as default } from "@/components/slotAlerts/SlotAlertsScreen";
