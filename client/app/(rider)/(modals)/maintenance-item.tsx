export { MaintenanceItemScreen as default } from "../../../src/features/maintenance/screens/MaintenanceItemScreen";
