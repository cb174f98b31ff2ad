export { AddScooterScreen as default } from "../../../src/features/garage/screens/AddScooterScreen";
