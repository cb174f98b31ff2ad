export { NotificationSettingsScreen as default } from "../../../src/features/settings/screens/NotificationSettingsScreen";
