export { GarageScreen as default } from "../../src/features/garage/screens/GarageScreen";
