export { ServiceEntryScreen as default } from "../../../src/features/garage/maintenance/screens/ServiceEntryScreen";
