export { ServiceEntryScreen as default } from "../../../src/features/maintenance/screens/ServiceEntryScreen";
