export { MaintenanceItemScreen as default } from "../../../src/features/garage/maintenance/screens/MaintenanceItemScreen";
