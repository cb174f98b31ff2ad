export { RideReportScreen as default } from "../../../../src/features/rides/screens/RideReportScreen";
