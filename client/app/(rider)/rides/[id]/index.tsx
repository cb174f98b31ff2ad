export { RideReportScreen as default } from "../../../../src/navigation/RideReportScreen";
