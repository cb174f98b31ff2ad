export { ScooterScreen as default } from "../../../src/features/garage/screens/ScooterScreen";
